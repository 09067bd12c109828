import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { toPhoneUrl } from '@/domain/contactUrls';
import { useOpenUrl } from '@/hooks/common/useOpenUrl';

/** Offers a call where a request cannot be emailed. */
export function NoEmailBanner({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Banner
      icon="call"
      title={t('appointments.noEmail.title')}
      message={t('appointments.noEmail.message')}
      action={
        phone ? { label: t('shops.call'), onPress: () => openUrl(toPhoneUrl(phone)) } : undefined
      }
    />
  );
}
