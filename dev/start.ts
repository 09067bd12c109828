import { spawn } from 'node:child_process';

import { startDevServer } from './devServer';
import { API_PORT, DEMO_EMAIL, METRO_PORT } from './settings';

/** Runs the server and Metro until either exits. Ctrl-C reaches both through the terminal. */
async function startDevelopment(): Promise<void> {
  const webUrl = `http://localhost:${METRO_PORT}`;
  const server = await startDevServer({
    settings: { HTTP_ADDRESS: `:${API_PORT}`, PUBLIC_URL: process.env.PUBLIC_URL ?? webUrl },
    onOutput: console.log,
  });
  console.log(`
  Web app     ${webUrl}
  Phone       scan the QR code below
  Mail inbox  ${server.inboxUrl} (sign-in codes also appear here)
  Demo login  ${DEMO_EMAIL}, or "Continue with Google"
`);

  const expoCli = require.resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expoCli, 'start', '--port', String(METRO_PORT)], {
    cwd: __dirname,
    stdio: 'inherit',
    env: { ...process.env, DEV_API_URL: server.apiUrl },
  });
  metro.on('exit', () => void server.stop());
  void server.exit.then(() => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
