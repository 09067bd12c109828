import { buildDueBike, buildServicedBike } from '../test/logging';
import { expect, openSignedIn, test } from './support/fixtures';
import { getButton, getField, saveService } from './support/logging';

test('keeps the search while one of its results is edited', async ({ page }) => {
  const { changes, path } = buildServicedBike();
  await openSignedIn(page, { changes, path: `${path}?tab=history` });
  await getField(page, 'Search history').fill('battery');

  await getButton(page, /^Battery/).click();
  await saveService(page);

  await expect(getField(page, 'Search history')).toHaveValue('battery');
});

test('renders only the first rows of 1,000 logs, and more on scrolling', async ({ page }) => {
  const { changes, path, buildLog } = buildDueBike();
  const serviceLogs = Array.from({ length: 1000 }, (_, index) =>
    buildLog({ title: `Service ${index}`, odometer: 9000 - index }),
  );
  await openSignedIn(page, { changes: { ...changes, serviceLogs }, path: `${path}?tab=history` });
  await getButton(page, /^Service 0,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /^Service 60,/)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [50] });

  expect(await getButton(page, /^Service \d+,/).count()).toBeLessThan(100);
});
