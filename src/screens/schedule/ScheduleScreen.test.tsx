import { buildBike, buildJob, buildOdometerReading } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function openSchedule() {
  const bike = buildBike();
  const bikeId = bike.id;
  const jobs = [
    buildJob({ bikeId, name: 'Engine oil' }),
    buildJob({ bikeId, name: 'Oil filter' }),
    buildJob({ bikeId, name: 'Coolant' }),
    buildJob({ bikeId, name: 'Fork oil', active: false }),
  ];
  const changes = { bikes: [bike], jobs, odometerReadings: [buildOdometerReading({ bikeId })] };
  await renderApp({ changes, path: `/garage/${bikeId}/schedule` });
  await screen.findByText('3 jobs');
}

test('lists a job that is off and switches it on', async () => {
  await openSchedule();
  expect(screen.getByRole('button', { name: /^Fork oil/ })).toHaveTextContent(/Turned off/);

  fireEvent(screen.getByLabelText('Fork oil'), 'valueChange', true);

  expect(await screen.findByText('4 jobs')).toBeOnTheScreen();
});

test('sets last done for several jobs at once', async () => {
  await openSchedule();
  fireEvent.press(screen.getByRole('button', { name: 'Set last done' }));
  fireEvent.changeText(screen.getByLabelText('Odometer then'), '3500');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Engine oil' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Oil filter' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Apply to 2 jobs' }));

  expect(await screen.findAllByText('Last done at 3,500 mi')).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^Coolant/ })).toHaveTextContent(/Add last done/);
});
