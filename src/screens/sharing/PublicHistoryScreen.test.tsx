import { createAccount } from '@test/accounts';
import { renderSignedOutApp } from '@test/renderApp';
import {
  AMOUNT_PATTERN,
  buildMarkupRecords,
  buildReplacedMeterRecords,
  buildSaleRecords,
  createLink,
  MARKUP_TEXT,
  PRIVATE_PATTERN,
} from '@test/sharing';
import { fireEvent, screen } from '@testing-library/react-native';

async function openLink(records, hideCosts = true) {
  const account = await createAccount(records);
  const link = await createLink(account, records.bikes[0].id, hideCosts);
  const app = await renderSignedOutApp({ path: `/history/${link.token}` });
  await screen.findByText('Recorded by the owner in Tappet');
  return { ...app, account, link };
}

test('acceptance 8: shows the history without an account, until the link is revoked', async () => {
  const { account, link, restart } = await openLink(buildSaleRecords());
  expect(screen.getByText('Engine oil, Oil filter')).toBeOnTheScreen();

  await account.client.post(`/links/${link.id}/revoke`);
  restart();

  expect(await screen.findByText('This history is no longer shared')).toBeOnTheScreen();
});

test('acceptance 9: shows no amount when costs are hidden', async () => {
  await openLink(buildSaleRecords());

  expect(screen.getByText('Heated grips')).toBeOnTheScreen();
  expect(screen.queryAllByText(AMOUNT_PATTERN)).toEqual([]);
});

test('shows costs by choice, and still nothing private', async () => {
  await openLink(buildSaleRecords(), false);

  expect(screen.getByText('$808.49')).toBeOnTheScreen();
  expect(screen.queryAllByText(PRIVATE_PATTERN)).toEqual([]);
});

test('discloses the replacement of each meter', async () => {
  await openLink(buildReplacedMeterRecords());

  expect(
    screen.getByText('The old one read 9,700 mi, and the new one started at 10 mi.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Hour meter replaced on Jun 3, 2026')).toBeOnTheScreen();
  expect(screen.getByText('10,000 mi in total')).toBeOnTheScreen();
});

test('shows no distance for a bike that has only an hour meter', async () => {
  await openLink(buildSaleRecords({ meterType: 'hours' }));

  expect(screen.getByText('281.4 h')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Odometer|\d mi/)).toEqual([]);
});

test('shows markup as text', async () => {
  await openLink(buildMarkupRecords());

  expect(screen.getByText(`<u>Job</u>, ${MARKUP_TEXT}`)).toBeOnTheScreen();
});

test('offers a retry when offline', async () => {
  const { setOffline, restart } = await openLink(buildSaleRecords());
  await setOffline(true);
  restart();
  await screen.findByText("You're offline");

  await setOffline(false);
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Front brake pads')).toBeOnTheScreen();
});
