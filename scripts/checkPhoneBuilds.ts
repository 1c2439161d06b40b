// The parts of a release build that need no mobile SDK: autolinking, codegen, Metro and Hermes.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import testLogins from '../server/dev/logins.json';

const OUTPUT_DIRECTORY = 'build/phone';
const MAX_BYTECODE_SIZE_BYTES = 8_000_000;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const PRODUCT_SOURCE_PATTERN =
  /^(src\/|node_modules\/|index\.js$|App\.tsx$|app\.json$|__prelude__$)/;
const FORBIDDEN_SOURCE_PATTERN =
  /\.test\.tsx?$|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

type SourceMap = {sources: string[]} | {sections: {map: SourceMap}[]};

function runCommand(command: string, args: string[]) {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

function listSources(sourceMap: SourceMap): string[] {
  return 'sections' in sourceMap
    ? sourceMap.sections.flatMap(({map}) => listSources(map))
    : sourceMap.sources.map(source => path.relative('.', source));
}

/** Builds the bundle of platform, and returns a message for each rule that it breaks. */
function checkBundle(platform: string): string[] {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`;
  // Metro and Hermes get the options that the Gradle and Xcode release builds pass.
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.map`,
    // Metro keeps stale transforms after a change to babel.config.js.
    '--reset-cache',
  ]);
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    '-out',
    `${basePath}.hbc`,
    `${basePath}.js`,
  ]);

  const bundle = readFileSync(`${basePath}.js`, 'utf8');
  const sources = listSources(
    JSON.parse(readFileSync(`${basePath}.map`, 'utf8')),
  );
  const sizeBytes = statSync(`${basePath}.hbc`).size;
  console.log(
    `${platform}: ${sources.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );

  const violations = [
    ...sources.filter(
      source =>
        !PRODUCT_SOURCE_PATTERN.test(source) ||
        FORBIDDEN_SOURCE_PATTERN.test(source),
    ),
    ...[testLogins.password, ...Object.keys(testLogins.roles)].filter(text =>
      bundle.includes(text),
    ),
  ].map(content => `the ${platform} bundle contains ${content}`);
  if (sizeBytes >= MAX_BYTECODE_SIZE_BYTES) {
    violations.push(
      `the ${platform} bytecode must be under ${MAX_BYTECODE_SIZE_BYTES} bytes, got ${sizeBytes}`,
    );
  }
  return violations;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
runCommand('react-native', ['config']);
runCommand('react-native', [
  'codegen',
  '--platform=all',
  `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
]);
const messages = ['android', 'ios'].flatMap(checkBundle);
if (messages.length > 0) {
  console.error(messages.join('\n'));
  process.exit(1);
}
