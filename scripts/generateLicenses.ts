// Writes the licences of the font and of the packages that the phone app ships.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../package.json';

type LicenseEntry = {name: string; license: string; text: string};
type SourceMap = {sections: {map: {sources: string[]}}[]};

const OUTPUT_PATH = 'src/assets/licenses.json';
const BUILD_DIRECTORY = 'build/licenses';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function listBundledPackageDirectories(platform: string): string[] {
  const outputPath = path.join(BUILD_DIRECTORY, platform);
  const command = `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${outputPath}.js --sourcemap-output ${outputPath}.map`;
  execFileSync('npx', command.split(' '), {stdio: 'inherit'});
  const sourceMap: SourceMap = JSON.parse(
    readFileSync(`${outputPath}.map`, 'utf8'),
  );
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .flatMap(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []);
}

/** Joins hard-wrapped lines, which would wrap again on a phone. */
function readParagraphs(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageLicense(directory: string): LicenseEntry {
  const {name, license = ''} = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const text = readdirSync(directory, {withFileTypes: true})
    .filter(entry => /^(licen[cs]e|notice)/i.test(entry.name))
    // The REUSE layout has a LICENSES directory with one file per SPDX id.
    .map(entry =>
      entry.isDirectory() ? `${entry.name}/${license}.txt` : entry.name,
    )
    .map(fileName => readParagraphs(path.join(directory, fileName)))
    .join('\n\n');
  return {name, license, text};
}

mkdirSync(BUILD_DIRECTORY, {recursive: true});
const packageDirectories = new Set([
  // Autolinking ships a dependency's native code even when no module imports it.
  ...Object.keys(dependencies).map(name => path.resolve('node_modules', name)),
  ...['android', 'ios'].flatMap(listBundledPackageDirectories),
]);
const entriesByName = new Map(
  [...packageDirectories]
    .map(readPackageLicense)
    .map(entry => [entry.name, entry]),
);
const entries: LicenseEntry[] = [
  {
    name: 'Pretendard',
    license: 'OFL-1.1',
    text: readParagraphs('src/assets/fonts/LICENSE.txt'),
  },
  ...[...entriesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
