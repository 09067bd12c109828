import { buildBike, buildOdometerReading } from '../test/builders';
import { expect, openSignedIn, test } from './support/fixtures';

async function openOdometerField(page) {
  const bike = buildBike();
  const changes = { bikes: [bike], odometerReadings: [buildOdometerReading({ bikeId: bike.id })] };
  await openSignedIn(page, { changes, path: `/garage/${bike.id}/log` });
  const field = page.getByRole('textbox', { name: 'Odometer' });
  await expect(field).toHaveValue('4000');
  return field;
}

test('typing after a click replaces a prefilled number', async ({ page }) => {
  const field = await openOdometerField(page);

  await field.click();
  await page.keyboard.type('4250');

  await expect(field).toHaveValue('4250');
});

test('a digit typed before the next timer is kept', async ({ page }) => {
  const field = await openOdometerField(page);

  await field.evaluate(async (input) => {
    input.focus();
    document.execCommand('insertText', false, '4');
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
  await page.keyboard.type('250');

  await expect(field).toHaveValue('4250');
});
