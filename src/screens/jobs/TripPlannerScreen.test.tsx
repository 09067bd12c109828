import { buildBikeChanges } from '@test/garages';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

/** The bike is stored in miles and shown in kilometers. Its only job is due in 9,656 km. */
async function enterTripDistance(text) {
  const changes = buildBikeChanges({
    bike: { displayUnit: 'km' },
    jobs: [{ monthInterval: null }],
  });
  await renderApp({ changes, path: `/garage/${changes.bikes[0].id}/trip` });
  fireEvent.changeText(await screen.findByLabelText('Trip distance'), text);
}

test('lists a job that comes due on the way', async () => {
  await enterTripDistance('10,000');

  expect(await screen.findByText('9,656 km into the trip')).toBeOnTheScreen();
});

test('reads the trip distance in the display unit', async () => {
  await enterTripDistance('9000');

  expect(await screen.findByText('Nothing comes due on this trip.')).toBeOnTheScreen();
});

test('shows an error instead of a plan for an invalid distance', async () => {
  await enterTripDistance('far');

  expect(await screen.findByText('Enter a number from 0 to 200,000.')).toBeOnTheScreen();
  expect(screen.queryByText("You're good to go")).toBeNull();
});
