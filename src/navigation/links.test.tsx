import { createAccount, getSignInCode } from '@test/accounts';
import { buildBike } from '@test/builders';
import { pressAlertButton, renderApp, renderSignedOutApp } from '@test/renderApp';
import { pressButton, typeInField } from '@test/screenActions';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

async function signIn(email) {
  await typeInField('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await typeInField('Sign-in code', await getSignInCode(email));
}

async function receiveLink(url) {
  await screen.findByLabelText('Email');
  await act(async () => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
  });
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

test('opens a link that arrived before the sign-in', async () => {
  const { email } = await createAccount();
  await renderSignedOutApp();

  await receiveLink('tappet://shops');
  await signIn(email);

  expect(await screen.findByText('Add your first shop')).toBeOnTheScreen();
});

test("keeps the launch link when Google's redirect arrives", async () => {
  const { email } = await createAccount();
  await renderSignedOutApp({ path: '/shops' });

  await receiveLink('app.tappet.mobile:/oauthredirect?code=4');
  await signIn(email);

  expect(await screen.findByText('Add your first shop')).toBeOnTheScreen();
});

test('does not open the launch link again in the next session', async () => {
  const { account } = await renderApp({ path: '/settings' });
  await pressButton('Sign out');
  await pressAlertButton('Sign out');

  await signIn(account.email);

  expect(await screen.findByText('Add your first bike')).toBeOnTheScreen();
});

test('goes back from a shared history to the sign-in screen', async () => {
  await renderSignedOutApp({ path: '/history/unknown-token' });

  await pressButton('Back');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test("goes back from a link to a bike's inner screen to that bike", async () => {
  const bike = buildBike();
  await renderApp({ changes: { bikes: [bike] }, path: `/garage/${bike.id}/share` });
  await screen.findByText('Create link');

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Due' })).toBeOnTheScreen();
});
