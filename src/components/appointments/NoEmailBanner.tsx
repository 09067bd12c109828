import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { toPhoneUrl } from '@/domain/contactUrls';
import { useOpenUrl } from '@/hooks/common/useOpenUrl';
import type { Shop } from '@/types/records';

/** Offers a call where a request cannot be emailed, or the editor of a shop without a number. */
export function NoEmailBanner({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openUrl = useOpenUrl();
  const action = shop.phone
    ? { label: t('shops.call'), onPress: () => openUrl(toPhoneUrl(shop.phone)) }
    : { label: t('shops.edit'), onPress: () => navigate('ShopEditor', { shopId: shop.id }) };
  return (
    <Banner
      icon="call"
      title={t('appointments.noEmail.title')}
      message={t(
        shop.phone ? 'appointments.noEmail.message' : 'appointments.noEmail.noPhoneMessage',
      )}
      action={action}
    />
  );
}
