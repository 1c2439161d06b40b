// Regenerates server/openapi.json and the API client, and fails when that changes a file.
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';

const CLIENT_DIRECTORY = 'src/api/generated';

function readGeneratedFiles(): Map<string, string> {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, {recursive: true})
    .map(relativePath => `${CLIENT_DIRECTORY}/${relativePath}`)
    .filter(path => path.endsWith('.ts'));
  return new Map(
    ['server/openapi.json', ...clientPaths].map(path => [
      path,
      readFileSync(path, 'utf8'),
    ]),
  );
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', 'generate:api'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
const currentFiles = readGeneratedFiles();

const stalePaths = [
  ...new Set([...previousFiles.keys(), ...currentFiles.keys()]),
].filter(path => previousFiles.get(path) !== currentFiles.get(path));
if (stalePaths.length > 0) {
  console.error(
    `These files were stale and are now regenerated; commit them:\n${stalePaths.join('\n')}`,
  );
  process.exit(1);
}
