import {
  buildBikeChanges,
  buildDailyBike,
  buildDueSoonByDistanceBike,
  buildOverdueByTimeBike,
  buildTwoMeterBike,
} from '../test/garages';
import { expect, getVisibleText, openSignedIn, test } from './support/fixtures';

function getRows(page, status) {
  return page.getByTestId(`job-${status}`);
}

async function openBikeCard(page, name = 'Daily') {
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

test('acceptance 2: a job last done 13 months ago is overdue without any riding', async ({
  page,
}) => {
  await openSignedIn(page, { changes: buildOverdueByTimeBike() });
  await expect(page.getByText('1 job overdue')).toBeVisible();

  await openBikeCard(page);

  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await expect(getRows(page, 'overdue')).toContainText('31 days overdue');
});

test('acceptance 3: a job due at 10,000 mi is due soon at 9,600 mi', async ({ page }) => {
  await openSignedIn(page, { changes: buildDueSoonByDistanceBike() });
  await expect(page.getByText('1 job due soon')).toBeVisible();

  await openBikeCard(page);

  await expect(page.getByRole('heading', { name: 'Due soon' })).toBeVisible();
  await expect(getRows(page, 'due_soon')).toContainText('in 400 mi / 7 months');
});

test('a bike with both meters shows an hour job and a distance job', async ({ page }) => {
  await openSignedIn(page, { changes: buildTwoMeterBike() });

  await openBikeCard(page, 'Enduro');

  await expect(getRows(page, 'overdue')).toContainText('Engine oil1 h overdue');
  await expect(getRows(page, 'due_soon')).toContainText('Tiresin 400 km');
});

test('a job turns overdue when the date changes while the Garage is open', async ({ page }) => {
  const changes = buildBikeChanges({ jobs: [{ lastDoneDate: '2025-06-13' }] });
  await page.context().clock.install();
  await openSignedIn(page, { changes });
  await expect(page.getByText('1 job due soon')).toBeVisible();

  await page.context().clock.fastForward('24:00:00');

  await expect(page.getByText('1 job overdue')).toBeVisible();
});

test('the three counts of a card share one line on a 320-wide screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openSignedIn(page, { changes: buildDailyBike() });

  const overdueBox = await getVisibleText(page, '2 overdue').boundingBox();
  const okBox = await getVisibleText(page, '3 OK').boundingBox();

  expect(okBox.y).toBe(overdueBox.y);
});

test('the selected tab survives a reload', async ({ page }) => {
  await openSignedIn(page, { changes: buildDailyBike() });
  await openBikeCard(page);
  await page.getByRole('tab', { name: 'Storage' }).click();
  await expect(page).toHaveURL(/tab=storage/);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Storage', selected: true })).toBeVisible();
});

test('deleting a job from its details returns to the Due tab', async ({ page }) => {
  await openSignedIn(page, { changes: buildDailyBike() });
  await openBikeCard(page);
  await page.getByRole('button', { name: /^Spark plugs/ }).click();
  await page.getByRole('button', { name: 'Edit job' }).click();

  await page.getByRole('button', { name: 'Delete job' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getVisibleText(page, 'Valve clearance')).toBeVisible();
  await expect(getVisibleText(page, 'Spark plugs')).toBeHidden();
});

test('logs a due job other than the most urgent in three taps', async ({ page }) => {
  await openSignedIn(page, { changes: buildDailyBike() });

  await openBikeCard(page);
  await page.getByRole('button', { name: 'Log Air filter' }).click();
  await page.getByRole('button', { name: 'Save service' }).click();

  await expect(getRows(page, 'ok')).toContainText(['Air filter']);
});

test('updates the odometer in two taps', async ({ page }) => {
  await openSignedIn(page, { changes: buildDueSoonByDistanceBike() });

  await page.getByRole('button', { name: 'Update the reading of Daily' }).click();
  await page.getByRole('textbox', { name: 'Odometer' }).fill('10050');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('1 job overdue')).toBeVisible();
});
