// `npm run dev`: the API, then Metro and the preview. When one exits, all stop.
import {
  probePort,
  ProcessSet,
  waitForExit,
  waitUntilServing,
} from './processes';
import {API_PORT, API_URL, METRO_PORT, PREVIEW_PORT} from '../addresses.mts';

// WebAuthn accepts localhost as a relying party, and no IP address.
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const METRO_URL = `http://localhost:${METRO_PORT}`;

const processes = new ProcessSet(['ignore', 'inherit', 'inherit']);

async function stopAndExit(exitCode: number) {
  process.exitCode ??= exitCode;
  await processes.stopProcesses();
  process.exit();
}

async function checkPorts(): Promise<boolean> {
  for (const [name, port] of Object.entries({
    API_PORT,
    METRO_PORT,
    PREVIEW_PORT,
  })) {
    try {
      await probePort(port);
    } catch (error) {
      console.error(
        `Cannot listen on port ${port} (${(error as Error).message}): set ${name} to a free port.`,
      );
      return false;
    }
  }
  return true;
}

/** Returns when a server has exited, which prints its own cause. */
async function runServers() {
  if (!(await checkPorts())) {
    return;
  }
  // Alone at first, so that a missing prerequisite is the last line of the output.
  const api = processes.startProcess(
    'poetry',
    '-C server run python -m dev'.split(' '),
  );
  if (!(await waitUntilServing(api, `${API_URL}/health`))) {
    return;
  }

  const metro = processes.startProcess('react-native', [
    'start',
    `--port=${METRO_PORT}`,
    '--no-interactive',
  ]);
  const preview = processes.startProcess('vite', ['--logLevel=warn']);
  if (
    !(await waitUntilServing(metro, `${METRO_URL}/status`)) ||
    !(await waitUntilServing(preview, PREVIEW_URL))
  ) {
    return;
  }

  console.log(`
Rolvia is running. Press Ctrl-C to stop it.
  Preview  ${PREVIEW_URL}
  API      ${API_URL}
  Metro    ${METRO_URL}
`);
  await Promise.race([api, metro, preview].map(waitForExit));
}

process.on('SIGINT', () => stopAndExit(0));
process.on('SIGTERM', () => stopAndExit(0));
runServers().then(() => stopAndExit(1));
