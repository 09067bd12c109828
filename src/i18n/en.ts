import { appointments } from './en/appointments';
import { auth } from './en/auth';
import { bikes } from './en/bikes';
import { common } from './en/common';
import { exporting } from './en/exporting';
import { failures } from './en/failures';
import { garage } from './en/garage';
import { history } from './en/history';
import { importing } from './en/importing';
import { jobs } from './en/jobs';
import { odometer } from './en/odometer';
import { reminders } from './en/reminders';
import { repairs } from './en/repairs';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { shops } from './en/shops';
import { storage } from './en/storage';
import { store } from './en/store';
import { sync } from './en/sync';

export const en = {
  appointments,
  auth,
  bikes,
  common,
  exporting,
  failures,
  garage,
  history,
  importing,
  jobs,
  odometer,
  reminders,
  repairs,
  schedule,
  settings,
  sharing,
  shops,
  storage,
  store,
  sync,
};
