import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { toPhoneUrl } from '@/domain/contactUrls';
import { useOpenUrl } from '@/hooks/common/useOpenUrl';
import type { Shop } from '@/types/records';

export function ShopRow({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const callButton = (
    <IconButton
      icon="call"
      tone="primary"
      label={t('shops.callShop', { name: shop.name })}
      onPress={() => openUrl(toPhoneUrl(shop.phone))}
    />
  );
  return (
    <ListRow
      leading={<IconTile name="storefront" />}
      title={shop.name}
      subtitle={shop.phone || shop.email || t('shops.noContact')}
      control={shop.phone ? callButton : undefined}
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
    />
  );
}
