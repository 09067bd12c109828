import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/Banner';
import type { ReminderSettings } from '@/hooks/reminders/useReminderSettings';

interface PermissionBannerProps {
  settings: ReminderSettings;
  onDismiss?(): void;
}

/** Explains the purpose of notifications before the system asks for permission. */
export function OfferBanner({ settings, onDismiss }: PermissionBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="notifications-active"
      title={t('reminders.offer.title')}
      message={t('reminders.offer.message')}
      action={{ label: t('reminders.offer.action'), onPress: () => settings.setPushEnabled(true) }}
      onDismiss={onDismiss}
    />
  );
}

/** Suggests email after a denial. With email on, it leads to the system's settings instead. */
export function DenialBanner({ settings, onDismiss }: PermissionBannerProps): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = settings;
  const action = preferences.email
    ? { label: t('reminders.denial.openSettings'), onPress: () => Linking.openSettings() }
    : { label: t('reminders.denial.useEmail'), onPress: () => updatePreferences({ email: true }) };
  return (
    <Banner
      icon="notifications-off"
      tone="due_soon"
      title={t('reminders.denial.title')}
      message={t(preferences.email ? 'reminders.denial.emailOn' : 'reminders.denial.emailOff')}
      action={action}
      onDismiss={onDismiss}
    />
  );
}
