import type { RootStackParamList } from '@/types/navigation';

export type StackRouteName = Exclude<keyof RootStackParamList, 'Home' | 'SignIn'>;

export interface StackRoute {
  /** The web URL and the deep link. It must not collide with a path of the API. */
  path: string;
  presentation: 'page' | 'form' | 'sheet';
}

/** The screens above the tabs. Route `Name` shows `NameScreen` of deferredScreens.ts. */
export const STACK_ROUTES: Record<StackRouteName, StackRoute> = {
  PublicHistory: { path: 'history/:token', presentation: 'page' },
  AddBike: { path: 'add-bike', presentation: 'form' },
  BikeDetail: { path: 'garage/:bikeId', presentation: 'page' },
  EditBike: { path: 'garage/:bikeId/edit', presentation: 'form' },
  Schedule: { path: 'garage/:bikeId/schedule', presentation: 'page' },
  ResetSchedule: { path: 'garage/:bikeId/reset-schedule', presentation: 'form' },
  JobDetail: { path: 'garage/:bikeId/jobs/:jobId', presentation: 'page' },
  JobEditor: { path: 'garage/:bikeId/edit-job', presentation: 'form' },
  TripPlanner: { path: 'garage/:bikeId/trip', presentation: 'page' },
  LogService: { path: 'garage/:bikeId/log', presentation: 'form' },
  UpdateOdometer: { path: 'garage/:bikeId/odometer', presentation: 'sheet' },
  OdometerReadings: { path: 'garage/:bikeId/readings', presentation: 'page' },
  RepairEditor: { path: 'garage/:bikeId/repair', presentation: 'form' },
  StorageChecklist: { path: 'garage/:bikeId/checklist/:kind', presentation: 'page' },
  ShareExport: { path: 'garage/:bikeId/share', presentation: 'page' },
  ServiceBook: { path: 'garage/:bikeId/service-book', presentation: 'page' },
  ImportHistory: { path: 'garage/:bikeId/import', presentation: 'page' },
  ShopDetail: { path: 'shops/:shopId', presentation: 'page' },
  ShopEditor: { path: 'edit-shop', presentation: 'form' },
  AppointmentRequest: { path: 'request-appointment', presentation: 'form' },
  AppointmentDetail: { path: 'appointment/:appointmentId', presentation: 'page' },
  ReminderSettings: { path: 'settings/reminders', presentation: 'page' },
  SyncStatus: { path: 'settings/sync', presentation: 'page' },
};
