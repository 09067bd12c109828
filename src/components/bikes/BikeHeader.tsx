import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { GradientHeader } from '@/components/GradientHeader';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Text, type TextProps } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBikeModelName, getBikeName } from '@/domain/bikes';
import type { BikeStatus } from '@/domain/bikeStatus';
import { countDaysBetween } from '@/domain/dates';
import { getLastReadingDate } from '@/domain/odometer';
import { getSessionDates } from '@/domain/storageStatus';
import { useMeterDisplays } from '@/hooks/bikes/useMeterDisplays';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToday } from '@/hooks/common/useToday';
import { useJobText } from '@/hooks/jobs/useJobText';
import { headerColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

/** The window width, at normal text size, that fits a six-digit odometer and the full label. */
const FULL_LABEL_WIDTH = 375;

function HeaderText(props: TextProps): ReactElement {
  return (
    <Text
      variant="detail"
      color={headerColors.textSecondary}
      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}

function useMeterCaption({ bike, meters, openSession }: BikeStatus): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDuration } = useJobText(bike);
  const today = useToday();
  if (openSession) {
    const { startDate } = getSessionDates(openSession);
    const style = countDaysBetween(startDate, today) < 365 ? 'monthDay' : 'monthYear';
    return t('garage.bike.storedSince', { date: formatDate(startDate, style) });
  }
  const lastReadingDate = getLastReadingDate(bike, meters);
  if (lastReadingDate === null) return t('garage.bike.noReading');
  const dayCount = countDaysBetween(lastReadingDate, today);
  if (dayCount <= 0) return t('garage.bike.updatedToday');
  if (dayCount === 1) return t('garage.bike.updatedYesterday');
  return t('garage.bike.updatedAgo', { duration: formatDuration(dayCount) });
}

/** Memoized, so that changing the tab does not render it again. */
export const BikeHeader = memo(function BikeHeader({
  status,
}: {
  status: BikeStatus;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { width, fontScale } = useWindowDimensions();
  const { primaryMeter, value, unit, secondaryValue, total } = useMeterDisplays(status);
  const caption = useMeterCaption(status);
  const params = { bikeId: status.bike.id };
  const updateLabel = t(`garage.bike.update.${primaryMeter}`);
  const detail = [secondaryValue, total].filter(Boolean).join(' · ');

  const actions = (
    <Row gap="xs" style={styles.actions}>
      <IconButton
        variant="header"
        icon="ios-share"
        label={t('garage.bike.share')}
        onPress={() => navigation.navigate('ShareExport', params)}
      />
      <IconButton
        variant="header"
        icon="edit"
        label={t('garage.bike.edit')}
        onPress={() => navigation.navigate('EditBike', params)}
      />
    </Row>
  );

  return (
    <GradientHeader
      title={getBikeName(status.bike)}
      subtitle={getBikeModelName(status.bike)}
      onBack={goBack}
      actions={actions}
    >
      <Row>
        <Touchable
          accessibilityHint={t('garage.bike.readingsHint')}
          onPress={() => navigation.navigate('OdometerReadings', params)}
          style={styles.meter}
        >
          <HeaderText
            variant="display"
            color={headerColors.text}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value} <HeaderText variant="body">{unit}</HeaderText>
          </HeaderText>
          {detail !== '' && <HeaderText variant="detailStrong">{detail}</HeaderText>}
          <HeaderText>{caption}</HeaderText>
        </Touchable>
        <Button
          variant="header"
          icon="speed"
          isCompact
          label={width / fontScale >= FULL_LABEL_WIDTH ? updateLabel : t('garage.bike.updateShort')}
          accessibilityLabel={updateLabel}
          onPress={() => navigation.navigate('UpdateOdometer', params)}
        />
      </Row>
      <SyncIndicator />
    </GradientHeader>
  );
});

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm },
  meter: { flex: 1, paddingLeft: spacing.xs },
});
