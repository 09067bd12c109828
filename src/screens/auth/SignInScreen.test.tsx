import { createEmailAddress, getSignInCode } from '@test/accounts';
import { renderSignedOutApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function requestCode(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

async function enterWrongCode(email) {
  await enterCode((await getSignInCode(email)) === '000000' ? '111111' : '000000');
  await waitFor(() => expect(screen.queryByLabelText('Checking the code')).toBeNull());
}

test('signs in with an emailed code', async () => {
  const email = createEmailAddress();
  await renderSignedOutApp();
  await requestCode(email);
  await screen.findByText('Check your email');

  await enterCode(await getSignInCode(email));

  expect(await screen.findByText('Add your first bike')).toBeOnTheScreen();
});

test('acceptance 11: five wrong codes require a new code', async () => {
  const email = createEmailAddress();
  await renderSignedOutApp();
  await requestCode(email);
  await screen.findByText('Check your email');

  for (let attempt = 1; attempt <= 5; attempt += 1) await enterWrongCode(email);

  expect(screen.getByText('Too many wrong codes. Request a new code.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Sign-in code')).toBeNull();
});

test('keeps a malformed address and shows the error beside it', async () => {
  await renderSignedOutApp();

  await requestCode('rider@example');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('rider@example');
});

test('says that sign-in needs a connection', async () => {
  const app = await renderSignedOutApp();
  await app.setOffline(true);

  await requestCode(createEmailAddress());

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('has no Google button without a client ID', async () => {
  await renderSignedOutApp();
  await screen.findByLabelText('Email');

  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('signs in with a Google ID token', async () => {
  const requestIdToken = async () => `dev-google:${createEmailAddress()}`;
  await renderSignedOutApp({ services: { googleSignIn: { requestIdToken } } });

  fireEvent.press(await screen.findByText('Continue with Google'));

  expect(await screen.findByText('Add your first bike')).toBeOnTheScreen();
});

test('explains a failed Google sign-in', async () => {
  const requestIdToken = () => Promise.reject(new Error('The code exchange failed.'));
  await renderSignedOutApp({ services: { googleSignIn: { requestIdToken } } });

  fireEvent.press(await screen.findByText('Continue with Google'));

  expect(await screen.findByText(/Google couldn't sign you in/)).toBeOnTheScreen();
});
