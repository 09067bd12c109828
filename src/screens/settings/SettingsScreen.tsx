import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { GradientHeader } from '@/components/GradientHeader';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { AppearanceSection, DefaultsSection } from '@/components/settings/PreferenceSections';
import { SYNC_APPEARANCE } from '@/components/sync/syncAppearance';
import { Text } from '@/components/Text';
import { useSyncSummary } from '@/hooks/common/useSyncSummary';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useUser } from '@/hooks/data/useUser';
import { useAccountActions } from '@/hooks/settings/useAccountActions';
import type { ReminderPrefs } from '@/types/records';

function getReminderChannels({ push, email }: ReminderPrefs): 'both' | 'push' | 'email' | 'none' {
  if (push) return email ? 'both' : 'push';
  return email ? 'email' : 'none';
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  const preferences = usePreferences();
  const syncSummary = useSyncSummary();
  const syncAppearance = SYNC_APPEARANCE[syncSummary.state];
  const { isDeleting, confirmSignOut, confirmDeletion } = useAccountActions();
  return (
    <Screen
      header={
        <GradientHeader
          title={t('settings.title')}
          subtitle={t('settings.subtitle')}
          width="narrow"
        />
      }
    >
      <CardList>
        <ListRow
          leading={<IconTile name="notifications" />}
          title={t('settings.reminders')}
          subtitle={t(`settings.remindersOn.${getReminderChannels(preferences)}`)}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        <ListRow
          leading={<IconTile name={syncAppearance.icon} tone={syncAppearance.tone} />}
          title={t('settings.sync')}
          subtitle={syncSummary.text}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </CardList>
      <DefaultsSection />
      <AppearanceSection />
      <Section title={t('settings.account')}>
        <CardList>
          <ListRow
            leading={<IconTile name="person" />}
            title={t('settings.signedInAs')}
            subtitle={email}
          />
          <ListRow
            leading={<IconTile name="logout" tone="neutral" />}
            title={t('settings.signOut.action')}
            onPress={confirmSignOut}
          />
        </CardList>
        <Button
          variant="dangerText"
          label={t('settings.deleteAccount.action')}
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      </Section>
      <Text variant="caption" tone="neutral" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
