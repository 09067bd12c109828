import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];

/** Source maps name each module by its path from the project root. */
const DEV_SOURCE = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$/;

function listBundledSources(directory: string): string[] {
  return readdirSync(directory, { encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

/** Exports the production app for every platform and fails if a bundle holds dev tooling. */
function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const isLinuxOnArm = process.platform === 'linux' && process.arch === 'arm64';
  const flags = ['--source-maps', ...(isLinuxOnArm ? ['--no-bytecode'] : [])];
  execFileSync('npx', ['expo', 'export', '--output-dir', outputDirectory, ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  for (const platform of PLATFORMS) {
    const sources = listBundledSources(join(outputDirectory, '_expo/static/js', platform));
    if (!sources.some((source) => /^\/?index\.ts$/.test(source))) {
      throw new Error(`The ${platform} source maps do not list index.ts.`);
    }
    const devSources = sources.filter((source) => DEV_SOURCE.test(source));
    if (devSources.length > 0) {
      throw new Error(`The ${platform} bundle contains dev tooling: ${devSources.join(', ')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none of them dev tooling`);
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tappet-export-'));
try {
  checkBundles(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
