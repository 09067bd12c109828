import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildBike,
  buildJob,
  buildOdometerReading,
  buildRepairItem,
  buildServiceLog,
} from '@test/builders';
import { supplyPickedFile } from '@test/files';
import { buildImportTarget, buildLongCsv, readSample } from '@test/importing';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildHistoryCsv } from '@/domain/export/buildHistoryCsv';
import { LIMITS } from '@/domain/limits';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openFile(content, jobNames = []) {
  const bike = buildBike();
  const jobs = jobNames.map((name) => buildJob({ bikeId: bike.id, name }));
  const app = await renderApp({
    changes: { bikes: [bike], jobs },
    path: `/garage/${bike.id}/import`,
  });
  supplyPickedFile(content);
  await pressButton('Choose a file');
  return { app, jobs };
}

async function waitForServerRecords(app, entity, count) {
  return waitFor(async () => {
    const records = (await app.account.pullRecords())[entity] ?? [];
    expect(records).toHaveLength(count);
    return records.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  });
}

test("saves the rider's date order, unit and job matches", async () => {
  const csv = readSample('spreadsheet-ambiguous.csv');
  const { app, jobs } = await openFile(csv, ['Engine oil', 'Coolant']);

  await pressButton(/Day first/);
  await pressButton(/Distances/);
  fireEvent.press(screen.getByRole('radio', { name: 'Kilometers' }));
  await pressButton('Next: confirm jobs');
  await pressButton(/^=1\+1/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Coolant' }));
  await pressButton('Done');
  await pressButton('Import 2 records');

  expect(await waitForServerRecords(app, 'serviceLogs', 2)).toMatchObject([
    { date: '2025-04-03', odometer: 7705.003, jobIds: [jobs[0].id], title: '' },
    { date: '2025-06-05', odometer: 8699.197, jobIds: [jobs[1].id], title: '=1+1' },
  ]);
});

test('names the row, column and value of an invalid cell', async () => {
  await openFile('Date,Odometer,Work\n2025-03-14,100,Wash\n2025-03-15,abc,Tires');

  expect(await screen.findByText(/Row 3, Odometer: “abc” isn’t a number/)).toBeOnTheScreen();
});

test('points out a falling odometer before saving', async () => {
  await openFile('Date,Odometer,Work\n2025-03-14,900,Wash\n2025-03-15,100,Tires');

  expect(
    await screen.findByText(/From 900 mi on Mar 14, 2025 \(row 2\) to 100 mi on Mar 15/),
  ).toBeOnTheScreen();
});

test('lets the rider leave out the row that makes the odometer fall', async () => {
  const { app } = await openFile('Date,Odometer,Work\n2025-03-14,900,Wash\n2025-03-15,100,Tires');

  await pressButton('Review');
  await pressButton('Leave out row 2');
  await pressButton('Import 1 record');

  expect(await waitForServerRecords(app, 'serviceLogs', 1)).toMatchObject([{ title: 'Tires' }]);
});

test('refuses a file that is not UTF-8', async () => {
  await openFile(new Uint8Array(Buffer.from('Date,Work\n2025-03-14,Öl', 'latin1')));

  expect(await screen.findByText("This file isn't UTF-8 text")).toBeOnTheScreen();
});

test('lets the rider map columns with unknown headers', async () => {
  await openFile('Päivä,Mittari,Työ\n2025-03-14,900,Pesu');

  await pressButton('Choose columns');
  await pressButton(/Work done/);
  fireEvent.press(screen.getByRole('radio', { name: /Työ/ }));
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^Pesu, Mar 14, 2025/ })).toBeOnTheScreen();
});

test("undoes the services, readings and repairs of Tappet's own file", async () => {
  const log = buildServiceLog();
  const source = buildImportTarget({
    logs: [log],
    readings: [buildOdometerReading()],
    repairs: [buildRepairItem({ logId: log.id })],
  });
  const { app } = await openFile(buildHistoryCsv(source, { includesPrivateNotes: true }));
  await pressButton('Import 3 records');
  await waitForServerRecords(app, 'repairItems', 1);
  await app.restart();

  await pressButton(/^Undo the import of/);
  await pressAlertButton('Undo import');

  for (const entity of ['serviceLogs', 'odometerReadings', 'repairItems']) {
    await waitForServerRecords(app, entity, 0);
  }
});

test('adds only the rest after storage filled up during an import', async () => {
  const { app } = await openFile(buildLongCsv(300));
  await screen.findByText('300 records to add');
  const writeItems = jest.mocked(AsyncStorage.multiSet).getMockImplementation();
  jest.mocked(AsyncStorage.multiSet).mockImplementation(async (entries) => {
    if (JSON.stringify(entries).includes('Receipt 299')) throw new Error('The disk is full.');
    return writeItems(entries);
  });

  await pressButton('Import 300 records');
  await screen.findByText(/250 of 300 records were saved/);
  jest.mocked(AsyncStorage.multiSet).mockImplementation(writeItems);
  await pressButton('Add the rest');
  await pressButton('Import 50 records');

  await waitForServerRecords(app, 'serviceLogs', 300);
});

test('refuses more records than the account has room for', async () => {
  const replacedLimit = jest.replaceProperty(LIMITS, 'accountRecordCount', 4);
  try {
    await openFile(buildLongCsv(3));

    expect(await screen.findByText(/yours has room for 2 more/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 3 records' })).toBeDisabled();
  } finally {
    replacedLimit.restore();
  }
});
