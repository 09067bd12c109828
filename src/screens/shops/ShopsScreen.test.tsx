import { buildServiceLog } from '@test/builders';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { buildShopGarage } from '@test/shops';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

async function openShopWithService() {
  const { bike, shop, changes } = buildShopGarage();
  const log = buildServiceLog({
    bikeId: bike.id,
    shopId: shop.id,
    shopName: shop.name,
    title: 'New tires',
  });
  return renderApp({ changes: { ...changes, serviceLogs: [log] }, path: `/shops/${shop.id}` });
}

test('adds a shop', async () => {
  await renderApp({ path: '/shops' });
  fireEvent.press(await screen.findByText('Add your first shop'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hill Street Cycles');

  fireEvent.press(screen.getByText('Save shop'));

  expect(await screen.findByText('1 saved shop')).toBeOnTheScreen();
});

test('refuses a malformed email address', async () => {
  await renderApp({ path: '/edit-shop' });
  fireEvent.changeText(await screen.findByLabelText('Email'), 'one@a.example, two@a.example');

  fireEvent.press(screen.getByText('Save shop'));

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test("keeps another device's edit of a field that the rider did not touch", async () => {
  const { shop, changes } = buildShopGarage();
  const { account } = await renderApp({ changes, path: `/edit-shop?shopId=${shop.id}` });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hill Street Cycles');
  const updatedAt = new Date().toISOString();
  await account.pushChanges({ shops: [{ ...shop, name: 'Other', phone: '555 0199', updatedAt }] });
  await screen.findByDisplayValue('555 0199');

  fireEvent.press(screen.getByText('Save shop'));

  await waitFor(async () => {
    const { shops } = await account.pullRecords();
    expect(shops).toMatchObject([{ name: 'Hill Street Cycles', phone: '555 0199' }]);
  });
});

test('calls a shop', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openShopWithService();

  fireEvent.press(await screen.findByText('Call'));

  expect(openUrl).toHaveBeenCalledWith('tel:5550100142');
});

test('lists the services done at a shop', async () => {
  await openShopWithService();

  expect(await screen.findByText('New tires')).toBeOnTheScreen();
});

test("keeps a deleted shop's name on its services", async () => {
  const { account } = await openShopWithService();
  fireEvent.press(await screen.findByLabelText('Edit shop'));

  fireEvent.press(await screen.findByText('Delete shop'));
  await pressAlertButton('Delete');

  await waitFor(async () => {
    const { serviceLogs } = await account.pullRecords();
    expect(serviceLogs).toMatchObject([{ shopId: null, shopName: 'Ridge Road Moto' }]);
  });
});
