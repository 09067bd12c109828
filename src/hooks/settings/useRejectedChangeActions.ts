import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/common/useConfirm';
import { type RejectedChange, useRejectedChanges } from '@/hooks/data/useRejectedChanges';

interface RejectedChangeActions {
  /** Opens the screen that edits the record. Null when there is none. */
  openEditor: (() => void) | null;
  confirmDiscard(): Promise<void>;
}

export function useRejectedChangeActions({
  id,
  entity,
  record,
}: RejectedChange): RejectedChangeActions {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const { discardChange } = useRejectedChanges();

  const bikeId = record && 'bikeId' in record ? record.bikeId : id;
  const openStorage = (): void => navigate('BikeDetail', { bikeId, tab: 'storage' });
  const editors = {
    bikes: () => navigate('EditBike', { bikeId }),
    shops: () => navigate('ShopEditor', { shopId: id }),
    odometerReadings: () => navigate('OdometerReadings', { bikeId }),
    jobs: () => navigate('JobEditor', { bikeId, jobId: id }),
    serviceLogs: () => navigate('LogService', { bikeId, logId: id }),
    repairItems: () => navigate('RepairEditor', { bikeId, repairId: id }),
    appointmentRequests: () => navigate('AppointmentDetail', { appointmentId: id }),
    storageSessions: openStorage,
    batteryChecks: openStorage,
    reminderPrefs: () => navigate('ReminderSettings'),
    shareLinks: null,
  };

  return {
    openEditor: entity && record ? editors[entity] : null,
    async confirmDiscard() {
      const isConfirmed = await confirm({
        title: t('sync.rejected.discardTitle'),
        message: t('sync.rejected.discardMessage'),
        confirmLabel: t('sync.rejected.discard'),
        isDestructive: true,
      });
      if (isConfirmed) await discardChange(id);
    },
  };
}
