import type { components } from './api';

export type Schemas = components['schemas'];

export type Bike = Schemas['Bike'];
export type Shop = Schemas['Shop'];
export type OdometerReading = Schemas['OdometerReading'];
export type MaintenanceJob = Schemas['MaintenanceJob'];
export type ServiceLog = Schemas['ServiceLog'];
export type RepairItem = Schemas['RepairItem'];
export type AppointmentRequest = Schemas['AppointmentRequest'];
export type StorageSession = Schemas['StorageSession'];
export type BatteryCheck = Schemas['BatteryCheck'];
export type ReminderPrefs = Schemas['ReminderPrefs'];
export type ShareLink = Schemas['ShareLink'];

export type DistanceUnit = Schemas['DistanceUnit'];
export type Money = Schemas['Money'];
export type User = Schemas['User'];

export type EntityName = Schemas['EntityName'];
export type RecordOf<Entity extends EntityName> = Required<Schemas['Changes']>[Entity][number];

/** Entities whose records belong to one bike. */
export type BikeEntityName = Exclude<EntityName, 'bikes' | 'shops' | 'reminderPrefs'>;

/** Entities that the app may write. Share links change only through their own endpoints. */
export type WritableEntityName = Exclude<EntityName, 'shareLinks'>;

/** A record before the store stamps it. A new record without `createdAt` gets the current time. */
export type Draft<Record> = Omit<Record, 'createdAt' | 'updatedAt'> & { createdAt?: string };

export type Upsert = {
  [Entity in WritableEntityName]: { entity: Entity; record: Draft<RecordOf<Entity>> };
}[WritableEntityName];

export interface Removal {
  entity: WritableEntityName;
  deletedId: string;
}

export type Change = Upsert | Removal;
