import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParamList = {
  Garage: undefined;
  Shops: undefined;
  Settings: undefined;
};

export type BikeTab = 'due' | 'history' | 'repairs' | 'storage';

/** Parameters are strings, because the web app keeps them in its URL. */
export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  SignIn: undefined;
  PublicHistory: { token: string };
  AddBike: undefined;
  BikeDetail: { bikeId: string; tab?: BikeTab };
  EditBike: { bikeId: string };
  Schedule: { bikeId: string };
  ResetSchedule: { bikeId: string };
  JobDetail: { bikeId: string; jobId: string };
  JobEditor: { bikeId: string; jobId?: string };
  TripPlanner: { bikeId: string };
  LogService: {
    bikeId: string;
    logId?: string;
    jobId?: string;
    repairId?: string;
    appointmentId?: string;
  };
  UpdateOdometer: { bikeId: string };
  OdometerReadings: { bikeId: string };
  RepairEditor: { bikeId: string; repairId?: string; status?: 'done' };
  StorageChecklist: { bikeId: string; kind: 'storage' | 'road' };
  ShareExport: { bikeId: string };
  ServiceBook: { bikeId: string };
  ImportHistory: { bikeId: string };
  ShopDetail: { shopId: string };
  ShopEditor: { shopId?: string } | undefined;
  AppointmentRequest: { shopId?: string; bikeId?: string; appointmentId?: string } | undefined;
  AppointmentDetail: { appointmentId: string };
  ReminderSettings: undefined;
  SyncStatus: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}
