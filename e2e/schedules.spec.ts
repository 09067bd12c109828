import { buildBike, buildJob, buildOdometerReading } from '../test/builders';
import { fillBikeForm, openReview } from './support/bikeForm';
import { expect, getVisibleText, openSignedIn, test, waitForAllScreens } from './support/fixtures';

const MT_07 = { make: 'yamaha', model: 'mt07', year: '2021', odometer: '400' };

function pressButton(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true }).first().click();
}

/** Returns a function that reads how many clicks the page has had. Filling a field is not one. */
async function countTaps(page) {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => (tapCount += 1));
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => window.recordTap(), true),
  );
  return () => tapCount;
}

test('acceptance 1: a bike without a template gets the general checklist and one card', async ({
  page,
}) => {
  const account = await openSignedIn(page);
  await pressButton(page, 'Add your first bike');
  await openReview(page, { make: 'Ducati', model: 'Monster', year: '1998', odometer: '22105' });
  await expect(getVisibleText(page, 'General checklist')).toBeVisible();

  await pressButton(page, 'Add to garage');

  await expect(getVisibleText(page, '1998 Ducati Monster')).toHaveCount(1);
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
  await expect.poll(async () => (await account.pullRecords()).jobs?.length).toBe(14);
});

test('acceptance 12: switching to kilometers shows 6,000 mi as 9,656 km', async ({ page }) => {
  const bike = buildBike();
  const changes = {
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id })],
    jobs: [buildJob({ bikeId: bike.id, distanceInterval: 6000 })],
  };
  await openSignedIn(page, { changes, path: `/garage/${bike.id}` });
  await pressButton(page, 'Edit bike');
  await page.getByRole('radio', { name: 'Kilometers' }).click();

  await pressButton(page, 'Save changes');

  await pressButton(page, 'Edit schedule');
  await expect(getVisibleText(page, 'Every 9,656 km or 12 months')).toBeVisible();
});

test("adds a bike with its manual's schedule offline, from the cache, in three taps", async ({
  page,
}) => {
  const account = await openSignedIn(page, { path: '/add-bike' });
  await fillBikeForm(page, MT_07);
  await page.getByText("We have Yamaha's schedule").waitFor();
  await page.route('**/schedules', (route) => route.abort());
  await page.goto('/');
  await page.getByText('Add your first bike').waitFor();
  await waitForAllScreens(page);
  await page.context().setOffline(true);
  const getTapCount = await countTaps(page);

  await pressButton(page, 'Add your first bike');
  await openReview(page, MT_07);
  await expect(page.getByRole('button', { name: /^Engine oil/ })).toContainText(
    'Every 4,000 mi or 6 months',
  );
  await expect(page.getByRole('button', { name: /^Valve clearance/ })).toContainText('26,600 mi');
  await pressButton(page, 'Add to garage');

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
  expect(getTapCount()).toBe(3);
  await getVisibleText(page, '2021 Yamaha MT-07').click();
  await expect(page.getByRole('button', { name: /^First service/ })).toContainText('in 200 mi');
  await page.context().setOffline(false);
  await expect.poll(async () => (await account.pullRecords()).bikes?.length).toBe(1);
});

test('adds an unknown shaft-drive, air-cooled bike in five taps', async ({ page }) => {
  await openSignedIn(page);
  const getTapCount = await countTaps(page);
  await pressButton(page, 'Add your first bike');
  await openReview(page, { make: 'BMW', model: 'R 80 GS', year: '1990', odometer: '9000' });

  await page.getByRole('radio', { name: 'Shaft' }).click();
  await page.getByRole('radio', { name: 'Air-cooled' }).click();

  await expect(page.getByRole('switch', { name: 'Final drive oil' })).toBeChecked();
  await expect(page.getByRole('switch', { name: /chain|coolant/i })).toHaveCount(0);
  await pressButton(page, 'Add to garage');
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
  expect(getTapCount()).toBe(5);
});

test("the browser's Back returns from the review to the filled form", async ({ page }) => {
  await openSignedIn(page);
  await pressButton(page, 'Add your first bike');
  await openReview(page, MT_07);

  await page.goBack();

  await expect(page.getByRole('textbox', { name: 'Model' })).toHaveValue('mt07');
  await expect(page).toHaveURL('/add-bike');
});

test('Enter moves through the four fields of Add Bike and opens the review', async ({ page }) => {
  await openSignedIn(page, { path: '/add-bike' });
  const textsByLabel = { Make: 'Ducati', Model: 'Monster', Year: '1998', Odometer: '22105' };
  await page.getByRole('textbox', { name: 'Make' }).focus();

  for (const [name, text] of Object.entries(textsByLabel)) {
    await expect(page.getByRole('textbox', { name })).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('heading', { name: 'Review schedule' })).toBeVisible();
});
