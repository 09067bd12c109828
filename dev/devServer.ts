import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = resolve(__dirname, '..');

/** Outside build/, which holds only what is released. */
const BINARY_PATH = resolve(ROOT_DIRECTORY, 'node_modules/.cache/tappet-dev');

export interface DevServer {
  apiUrl: string;
  inboxUrl: string;
  /** Resolves when the process has exited. */
  exit: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface DevServerOptions {
  flags?: string[];
  settings?: Record<string, string>;
  onOutput?(line: string): void;
}

/** Builds and starts the dev server, and resolves once it listens. */
export async function startDevServer({
  flags = [],
  settings,
  onOutput,
}: DevServerOptions): Promise<DevServer> {
  execFileSync('go', ['build', '-o', BINARY_PATH, './dev/cmd/tappet-dev'], {
    cwd: resolve(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
  const child = spawn(BINARY_PATH, flags, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const urls = await new Promise<Pick<DevServer, 'apiUrl' | 'inboxUrl'>>((onReady, onFailure) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.startsWith('{"apiUrl"')) onReady(JSON.parse(line));
      else onOutput?.(line);
    });
    void exit.then(() => onFailure(new Error('The dev server exited before it was ready.')));
  });
  return {
    ...urls,
    exit,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}

/** Starts a server on free loopback ports and a temporary database, for tests and benchmarks. */
export async function startTestServer(settings: Record<string, string> = {}): Promise<DevServer> {
  const server = await startDevServer({
    flags: ['-ephemeral'],
    settings: { HTTP_ADDRESS: '127.0.0.1:0', INBOX_ADDRESS: '127.0.0.1:0', ...settings },
  });
  process.env.TEST_API_URL = server.apiUrl;
  process.env.TEST_INBOX_URL = server.inboxUrl;
  return server;
}
