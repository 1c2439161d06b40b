// `npm run android` and `npm run ios`: a debug build that uses the servers of `npm run dev`.
import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';

import {API_PORT, API_URL, METRO_PORT} from '../addresses.mts';

const ENV_FILE_PATH = 'build/development.env';

function runCommand(command: string, args: string[]) {
  const {status, error} = spawnSync(command, args, {
    stdio: 'inherit',
    env: {...process.env, ENVFILE: ENV_FILE_PATH},
  });
  if (error) {
    console.error(
      `Cannot start ${command} (${error.message}): add it to PATH.`,
    );
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function writeEnvFile() {
  const settings = existsSync('.env') ? readFileSync('.env', 'utf8') : '';
  mkdirSync('build', {recursive: true});
  // react-native-config takes the last value of a key.
  writeFileSync(ENV_FILE_PATH, `${settings}\nAPI_URL=${API_URL}\n`);
}

async function runOnPhone([platform, ...cliArgs]: string[]) {
  if (!(await fetch(`${API_URL}/health`).catch(() => null))) {
    console.error(`No API answers at ${API_URL}: run \`npm run dev\` first.`);
    process.exit(1);
  }
  writeEnvFile();
  runCommand('react-native', [
    `run-${platform}`,
    '--no-packager',
    `--port=${METRO_PORT}`,
    ...cliArgs,
  ]);
  if (platform === 'android') {
    // After run-android, which starts an emulator when no device is connected.
    runCommand('adb', ['reverse', `tcp:${API_PORT}`, `tcp:${API_PORT}`]);
  }
}

runOnPhone(process.argv.slice(2));
