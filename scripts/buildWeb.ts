import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { generateSW } from 'workbox-build';

export const WEB_DIRECTORY = 'build/web';

const COMPRESSIBLE_FILE = /\.(html|js|json|ttf|ico)$/;

/** URLs that the server must answer itself, with their own headers. */
const SERVER_PAGES = [/^\/(history|unsubscribe|public|healthz)\b/];

/** Exports the web app. `isFast` reuses Metro's cache and compresses less, for tests. */
export async function buildWeb({ isFast }: { isFast: boolean }): Promise<void> {
  // Metro caches the values of EXPO_PUBLIC_ variables, so a release clears its cache.
  const cacheArguments = isFast ? [] : ['--clear'];
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', WEB_DIRECTORY, ...cacheArguments],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  await generateSW({
    globDirectory: WEB_DIRECTORY,
    globPatterns: ['**/*.{html,js,ttf,ico}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: SERVER_PAGES,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(WEB_DIRECTORY, 'sw.js'),
  });
  writeCompressedFiles(isFast ? 4 : constants.BROTLI_MAX_QUALITY);
}

function writeCompressedFiles(brotliQuality: number): void {
  const fileNames = readdirSync(WEB_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality };
  for (const fileName of fileNames.filter((name) => COMPRESSIBLE_FILE.test(name))) {
    const path = join(WEB_DIRECTORY, fileName);
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content, { params }));
    writeFileSync(`${path}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
  }
}
