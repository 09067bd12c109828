import { createEmailAddress } from '../../test/accounts';
import { openSignedOut } from '../support/fixtures';
import { defineScene } from '../support/scenes';
import { enterWrongCode, requestCode } from '../support/signIn';

defineScene('sign-in', async (page) => {
  await openSignedOut(page);
  await page.getByText('Email me a code').waitFor();
});

defineScene('sign-in-offline', async (page) => {
  await openSignedOut(page);
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await page.route('**/auth/code', (route) => route.abort());
  await page.getByText('Email me a code').click();
  await page.getByText("You're offline").waitFor();
});

defineScene('sign-in-wrong-code', async (page) => {
  const email = createEmailAddress();
  await openSignedOut(page);
  await requestCode(page, email);
  await enterWrongCode(page, email);
});

defineScene('sign-in-too-many-attempts', async (page) => {
  const email = createEmailAddress();
  await openSignedOut(page);
  await requestCode(page, email);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await enterWrongCode(page, email);
  await page.getByLabel('Sign-in code').waitFor({ state: 'detached' });
});
