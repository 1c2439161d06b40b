import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';

import {createPreviewServer} from './previewServer';
import {
  probePort,
  ProcessSet,
  waitUntilServing,
} from '../../dev/commands/processes';

// WebAuthn accepts localhost as a relying party, and no IP address.
export const PREVIEW_HOST = 'localhost';

// Each run has 100 ports below the ephemeral range, because a probed ephemeral
// port can go to another worker before the API binds it.
const FIRST_API_PORT = 20_000 + 100 * (process.ppid % 100);

// The rest of stdout is development output: the test logins and the sent mail.
const ACCESS_LOG_PREFIX = 'INFO:';

export type Servers = {
  previewUrl: string;
  dataDirectory: string | undefined;
  /** Receives each line that the API logs. It stays empty with E2E_API_URL. */
  apiLogLines: string[];
};

function collectLogLines({stdout, stderr}: ChildProcess): string[] {
  const lines: string[] = [];
  createInterface(stderr!).on('line', line => lines.push(line));
  createInterface(stdout!).on('line', line => {
    if (line.startsWith(ACCESS_LOG_PREFIX)) {
      lines.push(line);
    }
  });
  return lines;
}

async function startApi(
  processes: ProcessSet,
  apiUrl: URL,
  previewPort: number,
  dataDirectory: string,
) {
  const api = processes.startProcess(
    'poetry',
    '-C server run python -m dev --temporary-database'.split(' '),
    {
      API_HOST: apiUrl.hostname,
      API_PORT: apiUrl.port,
      PREVIEW_PORT: String(previewPort),
      FAKE_OSM_PORT: '0',
      DATA_DIRECTORY: dataDirectory,
      OSM_EXTRACT: '',
    },
  );
  const apiLogLines = collectLogLines(api);
  if (!(await waitUntilServing(api, `${apiUrl.origin}/health`))) {
    throw new Error(
      `the API exited with code ${api.exitCode}:\n${apiLogLines.join('\n')}`,
    );
  }
  return {dataDirectory, apiLogLines};
}

/**
 * Serves the preview build until callback returns. Unless E2E_API_URL names a
 * running API, it also starts one on a temporary database with the seed data.
 */
export async function runServers(
  callback: (servers: Servers) => Promise<void>,
  workerIndex = 0,
) {
  const {E2E_API_URL, DATA_DIRECTORY} = process.env;
  const apiUrl = new URL(
    E2E_API_URL ||
      `http://127.0.0.1:${await probePort(FIRST_API_PORT + workerIndex)}`,
  );
  const preview = createPreviewServer(apiUrl).listen(0, '127.0.0.1');
  await once(preview, 'listening');
  const {port} = preview.address() as AddressInfo;
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'rolvia-e2e-'));
  const processes = new ProcessSet(['ignore', 'pipe', 'pipe']);
  try {
    const api = E2E_API_URL
      ? {dataDirectory: DATA_DIRECTORY, apiLogLines: []}
      : await startApi(processes, apiUrl, port, temporaryDirectory);
    await callback({...api, previewUrl: `http://${PREVIEW_HOST}:${port}`});
  } finally {
    preview.close();
    await processes.stopProcesses();
    await rm(temporaryDirectory, {recursive: true, force: true});
  }
}
