import type { Page } from '@playwright/test';

import { buildBike, buildJob, buildOdometerReading } from '../../test/builders';
import { openSignedIn } from './fixtures';

const JOB_NAMES = {
  engine_oil: 'Engine oil',
  oil_filter: 'Oil filter',
  air_filter_replace: 'Air filter',
  chain_lube: 'Clean and lube chain',
  brake_fluid: 'Brake fluid',
  valve_clearance: 'Valve clearance',
  spark_plugs_replace: 'Spark plugs',
};

export async function openImport(page: Page, bikeOverrides = {}) {
  const bike = buildBike({ nickname: 'Daily', ...bikeOverrides });
  const changes = {
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id, odometer: 32_000 })],
    jobs: Object.entries(JOB_NAMES).map(([key, name]) => buildJob({ bikeId: bike.id, key, name })),
  };
  const account = await openSignedIn(page, { changes, path: `/garage/${bike.id}/import` });
  await page.getByText('Bring your history').waitFor();
  return { account, bike };
}

export async function chooseFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  const file = { name: 'history.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function confirmImport(page: Page) {
  await page.getByRole('button', { name: 'Next: confirm jobs' }).click();
  await page.getByRole('button', { name: /^Import .* records?$/ }).click();
}
