import type { Page } from '@playwright/test';

import { buildBike, buildOdometerReading, buildRepairItem } from '../../test/builders';
import { openSignedIn } from '../support/fixtures';
import { defineScene } from '../support/scenes';

const SAMPLE_REPAIRS = [
  {
    title: 'Heated grips',
    kind: 'upgrade',
    status: 'planned',
    estimate: '89.90',
    links: ['https://parts.example/grips'],
  },
  { title: 'Fork seals', kind: 'repair', status: 'estimated', estimate: '240' },
  { title: 'Clutch cable', status: 'done', actualCost: '32.50', completedDate: '2026-04-02' },
  { title: 'Loud exhaust', kind: 'upgrade', status: 'cancelled' },
];

async function openRepairs(page: Page, repairs = SAMPLE_REPAIRS) {
  const bike = buildBike({ nickname: 'Daily' });
  const changes = {
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id })],
    repairItems: repairs.map((values) => buildRepairItem({ bikeId: bike.id, ...values })),
  };
  await openSignedIn(page, { changes, path: `/garage/${bike.id}?tab=repairs` });
  await page.getByRole('button', { name: /^Add (item|repair)/ }).waitFor();
}

defineScene('repairs', (page) => openRepairs(page));

defineScene('repairs-empty', (page) => openRepairs(page, []));

defineScene('repair-editor', async (page) => {
  await openRepairs(page);
  await page.getByLabel('Mark Heated grips done').click();
  await page.getByLabel('Actual cost').waitFor();
});

defineScene('repair-editor-errors', async (page) => {
  await openRepairs(page, []);
  await page.getByText('Add repair or upgrade').click();
  await page.getByRole('textbox', { name: 'Estimate' }).fill('-5');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Say what the work is.').waitFor();
});

defineScene('repair-editor-done', async (page) => {
  await openRepairs(page);
  await page.getByText('Clutch cable').click();
  await page.getByText('Add to service history').scrollIntoViewIfNeeded();
});
