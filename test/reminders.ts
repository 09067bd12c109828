import { getInboxClient, getMessages, type TestAccount } from './accounts';
import {
  buildBatteryCheck,
  buildBike,
  buildOdometerReading,
  buildReminderPrefs,
  buildStorageSession,
} from './builders';

/** Runs the server's daily job for `account` as of midday on `date`, and returns all its emails. */
export async function runReminderJob({ email }: TestAccount, date: string) {
  await getInboxClient().post('/api/reminders/run', { email, now: `${date}T12:00:00Z` });
  return getMessages(email);
}

export async function getPushes(token: string) {
  const { data } = await getInboxClient().get('/api/pushes');
  return data.filter((push) => push.token === token);
}

export function pushPreferences(account: TestAccount, fields: object) {
  const identity = { id: account.session.user.id, updatedAt: new Date().toISOString() };
  return account.pushChanges({ reminderPrefs: [buildReminderPrefs({ ...identity, ...fields })] });
}

export async function pullPreferences(account: TestAccount) {
  return (await account.pullRecords()).reminderPrefs[0];
}

/** A bike named Big Red that has been in storage since March 2, 2026, and was last checked on May 17. */
export function buildStoredGarage() {
  const bike = buildBike({
    nickname: 'Big Red',
    make: 'Honda',
    model: 'Africa Twin',
    year: 2019,
    unit: 'km',
  });
  const bikeId = bike.id;
  const session = buildStorageSession({ bikeId, startedAt: '2026-03-02T12:00:00.000Z' });
  const checkIdentity = { bikeId, sessionId: session.id };
  const changes = {
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId, odometer: 41_280 })],
    storageSessions: [session],
    batteryChecks: [
      buildBatteryCheck({ ...checkIdentity, date: '2026-03-18', voltage: 12.7 }),
      buildBatteryCheck({
        ...checkIdentity,
        date: '2026-04-17',
        voltage: 12.2,
        note: 'Put it on the charger',
      }),
      buildBatteryCheck({
        ...checkIdentity,
        date: '2026-05-17',
        voltage: 12.6,
        note: 'After a top-up charge',
      }),
    ],
  };
  return { bike, session, changes, path: `/garage/${bikeId}?tab=storage` };
}
