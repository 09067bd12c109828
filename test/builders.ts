import { randomUUID } from 'node:crypto';

import type {
  AppointmentRequest,
  BatteryCheck,
  Bike,
  MaintenanceJob,
  OdometerReading,
  ReminderPrefs,
  RepairItem,
  ServiceLog,
  Shop,
  StorageSession,
} from '../src/types/records';

// Every default is a fixed date in the past, so the server accepts the records on any day.
const DEFAULT_DATE = '2026-01-10';
const DEFAULT_TIMESTAMP = '2026-01-10T12:00:00.000Z';

function buildIdentity() {
  return { id: randomUUID(), createdAt: DEFAULT_TIMESTAMP, updatedAt: DEFAULT_TIMESTAMP };
}

export function buildBike(overrides: Partial<Bike> = {}): Bike {
  return {
    ...buildIdentity(),
    make: 'Yamaha',
    model: 'MT-07',
    year: 2021,
    nickname: '',
    unit: 'mi',
    displayUnit: overrides.unit ?? 'mi',
    meterType: 'distance',
    purchaseDate: null,
    finalDrive: 'chain',
    coolingType: 'liquid',
    engineType: 'four_stroke',
    templateId: null,
    archived: false,
    ...overrides,
  };
}

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  return {
    ...buildIdentity(),
    name: 'Ridge Road Moto',
    phone: '',
    email: 'service@ridgeroad.example',
    notes: '',
    ...overrides,
  };
}

export function buildOdometerReading(overrides: Partial<OdometerReading> = {}): OdometerReading {
  return {
    ...buildIdentity(),
    bikeId: randomUUID(),
    date: DEFAULT_DATE,
    odometer: 4000,
    odometerOffset: 0,
    engineHours: null,
    engineHoursOffset: 0,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<MaintenanceJob> = {}): MaintenanceJob {
  return {
    ...buildIdentity(),
    bikeId: randomUUID(),
    name: 'Engine oil',
    key: null,
    distanceInterval: 6000,
    monthInterval: 12,
    hourInterval: null,
    groupTag: null,
    note: '',
    active: true,
    custom: false,
    isRecurring: true,
    isLastDoneUnknown: false,
    lastDoneDate: null,
    lastDoneOdometer: null,
    lastDoneEngineHours: null,
    baselineDate: DEFAULT_DATE,
    baselineOdometer: 4000,
    baselineEngineHours: null,
    ...overrides,
  };
}

export function buildServiceLog(overrides: Partial<ServiceLog> = {}): ServiceLog {
  return {
    ...buildIdentity(),
    bikeId: randomUUID(),
    date: DEFAULT_DATE,
    odometer: 4000,
    engineHours: null,
    jobIds: [],
    title: overrides.jobIds?.length ? '' : 'New tires',
    cost: null,
    currency: 'USD',
    shopId: null,
    shopName: '',
    placeText: '',
    notes: '',
    privateNotes: true,
    importId: null,
    importFingerprint: null,
    ...overrides,
  };
}

export function buildRepairItem(overrides: Partial<RepairItem> = {}): RepairItem {
  return {
    ...buildIdentity(),
    bikeId: randomUUID(),
    kind: 'repair',
    title: 'Fork seals',
    status: 'planned',
    estimate: null,
    actualCost: null,
    currency: 'USD',
    links: [],
    notes: '',
    logId: null,
    completedDate: null,
    ...overrides,
  };
}

export function buildAppointmentRequest(
  overrides: Partial<AppointmentRequest> = {},
): AppointmentRequest {
  return {
    ...buildIdentity(),
    bikeId: randomUUID(),
    shopId: null,
    shopName: 'Ridge Road Moto',
    preferredDates: [],
    jobIds: [],
    message: '',
    status: 'draft',
    scheduledAt: null,
    confirmedAt: null,
    calendarEventId: null,
    ...overrides,
  };
}

export function buildStorageSession(overrides: Partial<StorageSession> = {}): StorageSession {
  return {
    ...buildIdentity(),
    bikeId: randomUUID(),
    startedAt: DEFAULT_TIMESTAMP,
    endedAt: null,
    checklistState: {},
    ...overrides,
  };
}

export function buildBatteryCheck(overrides: Partial<BatteryCheck> = {}): BatteryCheck {
  return {
    ...buildIdentity(),
    bikeId: randomUUID(),
    sessionId: randomUUID(),
    date: DEFAULT_DATE,
    voltage: 12.6,
    note: '',
    ...overrides,
  };
}

/** The server accepts this record only with the user's id. */
export function buildReminderPrefs(overrides: Partial<ReminderPrefs> = {}): ReminderPrefs {
  return {
    ...buildIdentity(),
    push: false,
    email: true,
    soonDistance: 500,
    soonDistanceUnit: 'mi',
    soonDays: 30,
    odoCheckDays: 14,
    batteryCheckDays: 30,
    unitDefault: 'mi',
    currencyDefault: 'USD',
    ...overrides,
  };
}
