import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { ChannelSection } from '@/components/reminders/ChannelSection';
import { DayCountRow } from '@/components/reminders/DayCountRow';
import { SoonDistanceRow } from '@/components/reminders/SoonDistanceRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { FirstSyncPlaceholder } from '@/components/sync/FirstSyncPlaceholder';
import { tracksDistance, tracksHours } from '@/domain/bikes';
import { useRecords } from '@/hooks/data/useRecords';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useReminderSettings } from '@/hooks/reminders/useReminderSettings';

function ReminderSections(): ReactElement {
  const { t } = useTranslation();
  const settings = useReminderSettings();
  const { preferences, updatePreferences } = settings;
  const bikes = useRecords('bikes').filter((bike) => !bike.archived);
  const hasDistance = bikes.length === 0 || bikes.some(tracksDistance);
  const footnotes: string[] = [t('reminders.dueSoon.footnote')];
  if (bikes.some(tracksHours)) footnotes.push(t('reminders.dueSoon.hoursFootnote'));

  return (
    <>
      <ChannelSection settings={settings} />
      <Section title={t('reminders.dueSoon.title')} footnote={footnotes.join(' ')}>
        <CardList>
          {hasDistance && <SoonDistanceRow settings={settings} />}
          <DayCountRow
            icon="event"
            title={t('reminders.soonDays.title')}
            summary={t('reminders.soonDays.summary', { count: preferences.soonDays })}
            fieldLabel={t('reminders.soonDays.field')}
            hint={t('reminders.soonDays.hint')}
            dayCount={preferences.soonDays}
            onSave={(soonDays) => updatePreferences({ soonDays })}
          />
        </CardList>
      </Section>
      <Section title={t('reminders.checkIns.title')}>
        <CardList>
          <DayCountRow
            icon="speed"
            title={t(hasDistance ? 'reminders.checkIns.odometer' : 'reminders.checkIns.hourMeter')}
            summary={t('reminders.checkIns.odometerSummary', { count: preferences.odoCheckDays })}
            fieldLabel={t('reminders.checkIns.field')}
            hint={t('reminders.checkIns.odometerHint')}
            dayCount={preferences.odoCheckDays}
            onSave={(odoCheckDays) => updatePreferences({ odoCheckDays })}
          />
          <DayCountRow
            icon="battery-charging-full"
            title={t('reminders.checkIns.battery')}
            summary={t('reminders.checkIns.batterySummary', {
              count: preferences.batteryCheckDays,
            })}
            fieldLabel={t('reminders.checkIns.field')}
            hint={t('reminders.checkIns.batteryHint')}
            dayCount={preferences.batteryCheckDays}
            onSave={(batteryCheckDays) => updatePreferences({ batteryCheckDays })}
          />
        </CardList>
      </Section>
    </>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasCompletedFirstSync } = useSyncStatus();
  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />}>
      {hasCompletedFirstSync ? <ReminderSections /> : <FirstSyncPlaceholder />}
    </Screen>
  );
}
