import {execFileSync} from 'node:child_process';

import {PREVIEW_BUILD_DIRECTORY} from './previewServer';

export default function buildPreview() {
  execFileSync(
    'node_modules/.bin/vite',
    [
      'build',
      `--outDir=${PREVIEW_BUILD_DIRECTORY}`,
      '--emptyOutDir',
      '--logLevel=error',
    ],
    {stdio: 'inherit'},
  );
}
