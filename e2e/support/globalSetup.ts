import type {ChildProcess} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  findFreePort,
  startProcess,
  stopProcess,
  waitForSuccess,
  waitUntilServing,
} from './processes';

function startApi(port: number, previewPort: number, dataDirectory: string) {
  return startProcess(
    'poetry',
    '-C server run python -m dev --temporary-database --quiet'.split(' '),
    {
      API_PORT: String(port),
      PREVIEW_PORT: String(previewPort),
      DATA_DIRECTORY: dataDirectory,
      OSM_EXTRACT: '',
    },
  );
}

function startVite(args: string[], outputDirectory: string, apiUrl: string) {
  return startProcess(
    'node_modules/.bin/vite',
    [...args, '--outDir', outputDirectory, '--logLevel', 'error'],
    {PREVIEW_API_URL: apiUrl},
  );
}

/**
 * Serves a build of the preview and, unless E2E_API_URL names a running API,
 * starts one on the seed data. The workers inherit the variables set here.
 */
export default async function startServers() {
  const directory = await mkdtemp(path.join(tmpdir(), 'rolvia-e2e-'));
  const children: ChildProcess[] = [];

  function trackProcess(child: ChildProcess) {
    children.push(child);
    return child;
  }

  async function stopServers() {
    await Promise.all(children.map(stopProcess));
    await rm(directory, {recursive: true, force: true});
  }

  const previewPort = await findFreePort();
  const apiPort = await findFreePort();
  // WebAuthn accepts localhost as a relying party, and no IP address.
  const previewUrl = `http://localhost:${previewPort}`;
  const apiUrl = process.env.E2E_API_URL || `http://127.0.0.1:${apiPort}`;

  async function serveApi() {
    const dataDirectory = path.join(directory, 'data');
    const api = trackProcess(startApi(apiPort, previewPort, dataDirectory));
    await waitUntilServing(api, `${apiUrl}/health`);
    process.env.DATA_DIRECTORY = dataDirectory;
  }

  async function servePreview() {
    const outputDirectory = path.join(directory, 'preview');
    await waitForSuccess(
      trackProcess(startVite(['build'], outputDirectory, apiUrl)),
    );
    const preview = trackProcess(
      startVite(['preview', `--port=${previewPort}`], outputDirectory, apiUrl),
    );
    await waitUntilServing(preview, previewUrl);
    process.env.E2E_PREVIEW_URL = previewUrl;
  }

  try {
    await Promise.all([
      servePreview(),
      process.env.E2E_API_URL ? null : serveApi(),
    ]);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
