import type { Page } from '@playwright/test';

export interface TypedBike {
  make: string;
  model: string;
  year: string;
  odometer?: string;
  engineHours?: string;
}

export async function fillBikeForm(page: Page, bike: TypedBike) {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await getField('Make').fill(bike.make);
  await getField('Model').fill(bike.model);
  await getField('Year').fill(bike.year);
  if (bike.odometer) await getField('Odometer').fill(bike.odometer);
  if (bike.engineHours) await getField('Engine hours').fill(bike.engineHours);
}

export async function openReview(page: Page, bike: TypedBike) {
  await fillBikeForm(page, bike);
  await page.getByRole('button', { name: 'Review schedule' }).click();
  await page.getByRole('heading', { name: 'Review schedule' }).waitFor();
}
