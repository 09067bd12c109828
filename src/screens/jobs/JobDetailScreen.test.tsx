import { buildBikeChanges, buildDailyBike } from '@test/garages';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function openFirstJob(changes) {
  await renderApp({ changes, path: `/garage/${changes.bikes[0].id}/jobs/${changes.jobs[0].id}` });
  await screen.findByRole('button', { name: 'Edit job' });
}

test('shows the intervals, due points, note, last done and history of a job', async () => {
  await openFirstJob(buildDailyBike());

  for (const text of [
    'Every 6,000 mi or 12 months',
    'At 10,000 mi',
    'On Jul 27, 2026',
    '10W-40, 2.6 L with the filter. New crush washer.',
    '4,000 mi · Jul 27, 2025',
    '610 mi · Northside Moto',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('names the baseline of a job without a record', async () => {
  await openFirstJob(buildBikeChanges({}));

  expect(screen.getByText('Counting from 4,000 mi · Jan 10, 2026')).toBeOnTheScreen();
});

test('does not offer to log a deactivated job, which Log Service leaves out', async () => {
  await openFirstJob(buildBikeChanges({ jobs: [{ active: false }] }));

  expect(screen.queryByRole('button', { name: 'Log this job' })).toBeNull();
});

test('turns a deactivated job back on', async () => {
  await openFirstJob(buildBikeChanges({ jobs: [{ active: false }] }));

  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(await screen.findByText('At 10,000 mi')).toBeOnTheScreen();
});
