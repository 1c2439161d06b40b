import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell is first because it opens no browser window for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}
