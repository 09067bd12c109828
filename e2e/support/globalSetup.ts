import { resolve } from 'node:path';

import { startTestServer } from '../../dev/devServer';
import { buildWeb, WEB_DIRECTORY } from '../../scripts/buildWeb';

/** Serves the production web build from the dev server. REUSE_WEB_BUILD=1 skips the export. */
export default async function startServer() {
  if (!process.env.REUSE_WEB_BUILD) await buildWeb({ isFast: true });
  const server = await startTestServer({ WEB_DIRECTORY: resolve(WEB_DIRECTORY) });
  return server.stop;
}
