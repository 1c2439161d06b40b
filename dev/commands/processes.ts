import {type ChildProcess, spawn, type StdioOptions} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Listens on port and closes it again. Rejects when it is in use; 0 selects a free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Returns the exit code, or null when a signal ended child. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (isRunning(child)) {
    await once(child, 'exit');
  }
  return child.exitCode;
}

/** Returns true once url answers 2xx, or false when child exits first. */
export async function waitUntilServing(
  child: ChildProcess,
  url: string,
): Promise<boolean> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

/** Child processes that are stopped together. */
export class ProcessSet {
  private readonly children: ChildProcess[] = [];

  constructor(private readonly stdio: StdioOptions) {}

  startProcess(
    command: string,
    args: string[],
    env: Record<string, string> = {},
  ): ChildProcess {
    const child = spawn(command, args, {
      env: {...process.env, ...env},
      stdio: this.stdio,
    });
    child.on('error', ({message}) =>
      console.error(
        `Cannot start ${command} (${message}): install it and add it to PATH.`,
      ),
    );
    this.children.push(child);
    return child;
  }

  async stopProcesses(): Promise<void> {
    this.children.filter(isRunning).forEach(child => child.kill());
    await Promise.all(this.children.map(waitForExit));
  }
}
