import { createEmailAddress, getMessages } from '../test/accounts';
import { openReview } from './support/bikeForm';
import { expect, getVisibleText, openSignedOut, test } from './support/fixtures';
import { chooseFile, confirmImport } from './support/importing';
import { signIn } from './support/signIn';

const PREVIOUS_OWNER_CSV = `Date,Mileage,Work,Cost,Notes
2024-04-20,"16,100","Oil and filter, spark plugs",$145.00,Paid cash
2025-09-14,"21,300",Oil change,$62.50,
2025-10-02,"21,900",New rear tire,$210,
`;

test('a rider goes from buying a used bike to selling it', async ({ page, openSecondBrowser }) => {
  const shopEmail = createEmailAddress();
  const press = (name) => page.getByRole('button', { name }).first().click();
  const fill = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const openTab = (name) => page.getByRole('tab', { name }).click();

  await test.step('buy the bike', async () => {
    await openSignedOut(page);
    await signIn(page, createEmailAddress());
    await press('Add your first bike');
    await openReview(page, { make: 'yamaha', model: 'mt07', year: '2021', odometer: '25000' });
    await press('Add to garage');
    await getVisibleText(page, '2021 Yamaha MT-07').click();
  });

  await test.step('import its history', async () => {
    await openTab('History');
    await press('Import history');
    await chooseFile(page, PREVIOUS_OWNER_CSV);
    await confirmImport(page);
    await expect(page.getByText('3 records added')).toBeVisible();
    await press('See the history');
  });

  await test.step('mistype the odometer and correct it', async () => {
    await press('Update odometer');
    await fill('Odometer', '28500');
    await press(/^Save/);
    await press('Update odometer');
    await fill('Odometer', '25850');
    await press(/^Save/);
    await press('No, the last reading was wrong');
    await press(/^Delete 28,500/);
    await press(/^Delete$/);
    await expect(getVisibleText(page, /^25,850/).first()).toBeVisible();
  });

  await test.step('service it offline', async () => {
    await page.context().setOffline(true);
    await openTab('Due');
    await press('Log Engine oil');
    await press('Save service');
    await expect(getVisibleText(page, /^Offline · \d+ changes? waiting/)).toBeVisible();
    await page.context().setOffline(false);
  });

  await test.step('book a shop', async () => {
    await press(/^Book a shop/);
    await press('Add a shop');
    await fill('Name', 'Hill Street Cycles');
    await fill('Email', shopEmail);
    await press('Save shop');
    await press('Preview email');
    await press('Send request');
    await expect.poll(() => getMessages(shopEmail)).toHaveLength(1);
    await press('Back');
  });

  await test.step('store it for winter', async () => {
    await openTab('Storage');
    await press('Start storage');
    await press(/^Done$/);
    await expect(getVisibleText(page, /^In storage since/)).toBeVisible();
  });

  await test.step('sell it with a link', async () => {
    await press('Share & export');
    await press('Create link');
    const buyerPage = await openSecondBrowser();
    await buyerPage.goto(await page.getByText(/\/history\/\w{32}$/).innerText());
    await expect(buyerPage.getByText('New rear tire')).toBeVisible();
    await expect(buyerPage.getByText(/^Jun 12/)).toBeVisible();
    await expect(buyerPage.getByText(/Paid cash|\$/)).toHaveCount(0);
  });
});
