import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Discards standard output and shows standard error. */
export function startProcess(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(command, args, {
    env: {...process.env, ...env},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill();
    await once(child, 'exit');
  }
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${child.spawnargs.join(' ')} exited with ${exitCode}`);
  }
}

export async function waitUntilServing(
  child: ChildProcess,
  url: string,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`${child.spawnargs.join(' ')} did not serve ${url}`);
}
