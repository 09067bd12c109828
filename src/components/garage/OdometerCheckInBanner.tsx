import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { getBikeName } from '@/domain/bikes';
import type { BikeStatus } from '@/domain/bikeStatus';
import { countDaysBetween } from '@/domain/dates';
import { getLastReadingDate } from '@/domain/odometer';
import { useToday } from '@/hooks/common/useToday';
import { useJobText } from '@/hooks/jobs/useJobText';

export function OdometerCheckInBanner({ status }: { status: BikeStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { bike, meters } = status;
  const { formatDuration } = useJobText(bike);
  const name = getBikeName(bike);
  const lastReadingDate = getLastReadingDate(bike, meters);
  const duration = lastReadingDate && formatDuration(countDaysBetween(lastReadingDate, today));
  return (
    <Banner
      icon="speed"
      title={t('garage.checkIn.title', { name })}
      message={duration ? t('garage.checkIn.message', { duration }) : t('garage.checkIn.noReading')}
      action={{
        label: t('garage.checkIn.action'),
        accessibilityLabel: t('garage.checkIn.actionLabel', { name }),
        onPress: () => navigation.navigate('UpdateOdometer', { bikeId: bike.id }),
      }}
    />
  );
}
