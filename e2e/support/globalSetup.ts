import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  probePort,
  ProcessSet,
  waitForExit,
  waitUntilServing,
} from '../../dev/commands/processes';

const processes = new ProcessSet(['ignore', 'ignore', 'inherit']);

async function serveApi(apiUrl: URL, previewUrl: URL, dataDirectory: string) {
  const api = processes.startProcess(
    'poetry',
    '-C server run python -m dev --temporary-database --quiet'.split(' '),
    {
      API_HOST: apiUrl.hostname,
      API_PORT: apiUrl.port,
      PREVIEW_PORT: previewUrl.port,
      DATA_DIRECTORY: dataDirectory,
      OSM_EXTRACT: '',
    },
  );
  if (!(await waitUntilServing(api, `${apiUrl.origin}/health`))) {
    throw new Error(`the API exited with code ${api.exitCode}`);
  }
  process.env.DATA_DIRECTORY = dataDirectory;
}

async function servePreview(
  apiUrl: URL,
  previewUrl: URL,
  outputDirectory: string,
) {
  const startVite = (...args: string[]) =>
    processes.startProcess(
      'node_modules/.bin/vite',
      [...args, `--outDir=${outputDirectory}`, '--logLevel=error'],
      {PREVIEW_API_URL: apiUrl.origin},
    );

  const exitCode = await waitForExit(startVite('build'));
  if (exitCode !== 0) {
    throw new Error(`vite build exited with code ${exitCode}`);
  }
  const preview = startVite('preview', `--port=${previewUrl.port}`);
  if (!(await waitUntilServing(preview, previewUrl.origin))) {
    throw new Error(`vite preview exited with code ${preview.exitCode}`);
  }
  process.env.E2E_PREVIEW_URL = previewUrl.origin;
}

/**
 * Serves a build of the preview and, unless E2E_API_URL names a running API,
 * starts one on the seed data. The workers inherit the variables set here.
 */
export default async function startServers() {
  const directory = await mkdtemp(path.join(tmpdir(), 'rolvia-e2e-'));
  const runningApiUrl = process.env.E2E_API_URL;
  const apiUrl = new URL(
    runningApiUrl || `http://127.0.0.1:${await probePort(0)}`,
  );
  // WebAuthn accepts localhost as a relying party, and no IP address.
  const previewUrl = new URL(`http://localhost:${await probePort(0)}`);

  async function stopServers() {
    await processes.stopProcesses();
    await rm(directory, {recursive: true, force: true});
  }

  try {
    await Promise.all([
      servePreview(apiUrl, previewUrl, path.join(directory, 'preview')),
      runningApiUrl
        ? null
        : serveApi(apiUrl, previewUrl, path.join(directory, 'data')),
    ]);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
