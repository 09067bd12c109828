import { buildBike, buildJob, buildOdometerReading, buildServiceLog } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { findByKey, TEMPLATES_BY_FILE } from '@test/schedules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

test("resets to the manufacturer's schedule without losing history or custom jobs", async () => {
  const bike = buildBike();
  const bikeId = bike.id;
  const oilJob = buildJob({ bikeId, key: 'engine_oil', note: '10W-40' });
  const customJob = buildJob({ bikeId, name: 'Wax', custom: true });
  const log = buildServiceLog({ bikeId, jobIds: [oilJob.id] });
  const changes = {
    bikes: [bike],
    jobs: [oilJob, customJob, buildJob({ bikeId, key: 'fork_oil', name: 'Fork oil' })],
    odometerReadings: [buildOdometerReading({ bikeId })],
    serviceLogs: [log],
  };
  const { account } = await renderApp({ changes, path: `/garage/${bikeId}/reset-schedule` });
  await screen.findByText('2021 · United States');
  expect(screen.getByText('Was: Every 6,000 mi or 12 months')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Use this schedule' }));

  const templateId = TEMPLATES_BY_FILE['yamaha-mt-07-2021'].id;
  await waitFor(async () =>
    expect((await account.pullRecords()).bikes).toMatchObject([{ templateId }]),
  );
  const { jobs, serviceLogs } = await account.pullRecords();
  expect(findByKey(jobs, 'engine_oil')).toMatchObject({
    id: oilJob.id,
    distanceInterval: 4000,
    note: '10W-40',
  });
  expect(findByKey(jobs, 'fork_oil').active).toBe(false);
  expect(jobs).toContainEqual(customJob);
  expect(serviceLogs).toEqual([log]);
});
