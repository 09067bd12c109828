import { buildBikeChanges, buildDueSoonByDistanceBike } from '@test/garages';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openEditor(changes, job = changes.jobs[0]) {
  const query = job ? `?jobId=${job.id}` : '';
  const path = `/garage/${changes.bikes[0].id}/edit-job${query}`;
  const { account } = await renderApp({ changes, path });
  await screen.findByRole('button', { name: 'Save job' });
  return account;
}

function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

function saveJob() {
  fireEvent.press(screen.getByRole('button', { name: 'Save job' }));
}

async function waitForServerJob(account, expected) {
  await waitFor(async () => {
    expect((await account.pullRecords()).jobs).toContainEqual(expect.objectContaining(expected));
  });
}

test('a new job counts from today and the current odometer', async () => {
  const account = await openEditor(buildDueSoonByDistanceBike(), null);

  fillFields({ Name: 'Wax the tank', 'Distance interval': '1,500' });
  saveJob();

  await waitForServerJob(account, {
    name: 'Wax the tank',
    custom: true,
    distanceInterval: 1500,
    monthInterval: null,
    baselineDate: '2026-06-12',
    baselineOdometer: 9600,
  });
});

test('requires at least one interval', async () => {
  await openEditor(buildBikeChanges({}));

  fillFields({ 'Distance interval': '', 'Time interval': '' });
  saveJob();

  expect(await screen.findByText('Enter at least one interval.')).toBeOnTheScreen();
});

test('a new name keeps the intervals that the form converts or hides', async () => {
  const changes = buildBikeChanges({ bike: { displayUnit: 'km' }, jobs: [{ hourInterval: 15 }] });
  const account = await openEditor(changes);
  expect(screen.getByLabelText('Distance interval')).toHaveDisplayValue('9656');

  fillFields({ Name: 'Oil' });
  saveJob();

  await waitForServerJob(account, { name: 'Oil', distanceInterval: 6000, hourInterval: 15 });
});

test("a new name keeps another device's new interval", async () => {
  const changes = buildBikeChanges({});
  const account = await openEditor(changes);
  fillFields({ Name: 'Oil' });
  const updatedAt = new Date().toISOString();
  await account.pushChanges({ jobs: [{ ...changes.jobs[0], distanceInterval: 3000, updatedAt }] });
  await screen.findByDisplayValue('3000');

  saveJob();

  await waitForServerJob(account, { name: 'Oil', distanceInterval: 3000 });
});

test('refuses a last-done odometer above the current one', async () => {
  await openEditor(buildBikeChanges({}));

  fireEvent.press(screen.getByRole('radio', { name: 'I know when' }));
  fillFields({ 'Odometer then': '4001' });
  saveJob();

  expect(await screen.findByText(/It shows 4,000 mi now/)).toBeOnTheScreen();
});

test('"Not sure" drops the typed last-done values, valid or not', async () => {
  const account = await openEditor(buildBikeChanges({ jobs: [{ lastDoneDate: '2026-01-01' }] }));

  fillFields({ 'Odometer then': 'abc' });
  fireEvent.press(screen.getByRole('radio', { name: 'Not sure' }));
  saveJob();

  await waitForServerJob(account, { isLastDoneUnknown: true, lastDoneDate: null });
});

test('a job with history can be deactivated but not deleted', async () => {
  const account = await openEditor(buildBikeChanges({ logs: [{}] }));
  expect(screen.queryByRole('button', { name: 'Delete job' })).toBeNull();

  fireEvent(screen.getByLabelText('Track this job'), 'valueChange', false);
  saveJob();

  await waitForServerJob(account, { active: false });
});

test('deletes a job without history after a confirmation', async () => {
  const account = await openEditor(buildBikeChanges({}));

  fireEvent.press(screen.getByRole('button', { name: 'Delete job' }));
  await pressAlertButton('Delete');

  await waitFor(async () => expect((await account.pullRecords()).jobs ?? []).toEqual([]));
});
