import { execFileSync } from 'node:child_process';

import { buildWeb, WEB_DIRECTORY } from './buildWeb';

async function buildRelease(): Promise<void> {
  execFileSync(
    'go',
    ['build', '-C', 'server', '-trimpath', '-o', '../build/tappet', './cmd/tappet'],
    {
      stdio: 'inherit',
      env: { ...process.env, CGO_ENABLED: '0' },
    },
  );
  await buildWeb({ isFast: false });
  console.log(`Built build/tappet and ${WEB_DIRECTORY}.`);
}

void buildRelease();
