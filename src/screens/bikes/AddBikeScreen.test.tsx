import { pressAlertButton, renderApp } from '@test/renderApp';
import { findByKey } from '@test/schedules';
import { pressButton, pressRadio } from '@test/screenActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const MT_07 = { Make: 'yamaha', Model: 'mt07', Year: '2021', Odometer: '25000' };

async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

async function openForm() {
  const app = await renderApp();
  await pressButton('Add your first bike');
  return app;
}

async function openReview(textsByLabel) {
  await fillFields(textsByLabel);
  await pressButton('Review schedule');
  await screen.findByRole('heading', { name: 'Review schedule' });
}

async function addToGarage({ account }) {
  await pressButton('Add to garage');
  await waitFor(async () => expect((await account.pullRecords()).jobs).toBeDefined());
  return account.pullRecords();
}

test('acceptance 1: a bike without a template gets the general checklist and one card', async () => {
  const app = await openForm();
  await openReview({ Make: 'Ducati', Model: 'Monster', Year: '1998', Odometer: '22,105' });
  expect(screen.getByText('General checklist')).toBeOnTheScreen();

  const { bikes, jobs, odometerReadings } = await addToGarage(app);

  expect(screen.getAllByText('1998 Ducati Monster')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
  expect(bikes).toMatchObject([{ templateId: null, unit: 'mi' }]);
  expect(odometerReadings).toMatchObject([{ odometer: 22105 }]);
  expect(findByKey(jobs, 'engine_oil')).toMatchObject({ baselineOdometer: 22105 });
});

test("saves the review's starting point, switches and edits", async () => {
  const app = await openForm();
  await openReview(MT_07);
  await screen.findByText('2021 · United States');
  fireEvent(screen.getByLabelText('Coolant'), 'valueChange', false);
  await pressButton(/^Engine oil/);
  await pressRadio('I know when');
  await fillFields({ 'Odometer then': '23000', 'Distance interval': '3000' });
  await pressButton('Done');
  await screen.findByText('Last done at 23,000 mi');
  await pressRadio('On schedule');

  const { bikes, jobs } = await addToGarage(app);

  expect(bikes).toMatchObject([{ make: 'Yamaha', model: 'MT-07' }]);
  expect(findByKey(jobs, 'coolant').active).toBe(false);
  expect(findByKey(jobs, 'valve_clearance').baselineOdometer).toBe(0);
  expect(findByKey(jobs, 'engine_oil')).toMatchObject({
    distanceInterval: 3000,
    lastDoneOdometer: 23000,
  });
});

test('a bike of an electric make starts without engine oil', async () => {
  await openForm();

  await openReview({ Make: 'Zero', Model: 'SR/F', Year: '2022', Odometer: '0' });

  expect(screen.getByRole('radio', { name: 'Electric' })).toBeChecked();
  expect(screen.queryByText('Engine oil')).toBeNull();
});

test('asks for the market before it shows a schedule', async () => {
  await openForm();
  await openReview({ Make: 'Suzuki', Model: 'SV650', Year: '2022', Odometer: '0' });
  await screen.findByText('Where was your bike sold?');
  expect(screen.queryByText('Add to garage')).toBeNull();

  await pressButton(/^Outside Europe/);

  expect(screen.getByRole('button', { name: /^Engine oil/ })).toHaveTextContent(/Every 4,000 mi/);
});

test("offers another year's manual and applies it only when chosen", async () => {
  await openForm();
  await openReview({ ...MT_07, Year: '2018' });
  expect(screen.getByText('General checklist')).toBeOnTheScreen();

  await pressButton(/2021 · United States/);

  expect(screen.getByText(/Your own copy has the last word/)).toBeOnTheScreen();
});

test('a model whose manual counts hours asks for engine hours instead of the odometer', async () => {
  const app = await openForm();
  await openReview({ Make: 'Kawasaki', Model: 'KX450', Year: '2024', 'Engine hours': '12.5' });

  const { bikes, jobs, odometerReadings } = await addToGarage(app);

  expect(bikes).toMatchObject([{ meterType: 'hours' }]);
  expect(odometerReadings).toMatchObject([{ odometer: null, engineHours: 12.5 }]);
  expect(findByKey(jobs, 'engine_oil')).toMatchObject({ hourInterval: 15 });
});

test('Back from the review keeps the form, which then asks before it is discarded', async () => {
  await openForm();
  await openReview(MT_07);

  await pressButton('Back');

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('mt07');
  await pressButton('Close');
  expect((await pressAlertButton('Keep editing')).title).toBe('Discard your changes?');
});

test('shows each error beside its field', async () => {
  await openForm();
  await fillFields({ Make: 'Honda', Year: '2028' });

  await pressButton('Review schedule');

  expect(await screen.findByText('Enter the model.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a year from 1900 to 2027.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter what the odometer shows/)).toBeOnTheScreen();
});
