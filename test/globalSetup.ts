import { startTestServer } from '../dev/devServer';

export default async function startServer() {
  globalThis.testServer = await startTestServer();
}
