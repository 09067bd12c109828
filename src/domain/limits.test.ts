/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';

import { LIMITS } from './limits';
import { convertDistance } from './units';

const contract = parse(readFileSync(join(__dirname, '../../server/openapi.yaml'), 'utf8'));

function getProperty(schemaName, propertyName) {
  return contract.components.schemas[schemaName].properties[propertyName];
}

it.each([
  ['nameLength', getProperty('MaintenanceJob', 'name').maxLength],
  ['noteLength', getProperty('ServiceLog', 'notes').maxLength],
  ['urlLength', getProperty('RepairItem', 'links').items.maxLength],
  ['emailLength', getProperty('Shop', 'email').maxLength],
  ['odometer', getProperty('OdometerReading', 'odometer').maximum],
  ['engineHours', getProperty('OdometerReading', 'engineHours').maximum],
  ['monthInterval', getProperty('MaintenanceJob', 'monthInterval').maximum],
  ['hourInterval', getProperty('MaintenanceJob', 'hourInterval').maximum],
  ['minimumYear', getProperty('Bike', 'year').minimum],
  ['reminderDays', getProperty('ReminderPrefs', 'soonDays').maximum],
  ['voltage', getProperty('BatteryCheck', 'voltage').maximum],
  ['linkCount', getProperty('RepairItem', 'links').maxItems],
  ['preferredDateCount', getProperty('AppointmentRequest', 'preferredDates').maxItems],
])('%s equals the limit in the API contract', (name, expected) => {
  expect(LIMITS[name]).toBe(expected);
});

it('the API contract accepts the distance interval range in either unit', () => {
  expect(getProperty('MaintenanceJob', 'distanceInterval')).toMatchObject({
    minimum: convertDistance(1, 'km', 'mi'),
    maximum: convertDistance(LIMITS.distanceInterval, 'mi', 'km'),
  });
});

it('amount is the largest integer that the API contract accepts as a cost', () => {
  const pattern = new RegExp(getProperty('ServiceLog', 'cost').pattern);

  expect(String(LIMITS.amount)).toMatch(pattern);
  expect(String(LIMITS.amount + 1)).not.toMatch(pattern);
});
