import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { toMailUrl, toPhoneUrl } from '@/domain/contactUrls';
import { useOpenUrl } from '@/hooks/common/useOpenUrl';
import type { Shop } from '@/types/records';

export function ShopContactCard({ shop, onEdit }: { shop: Shop; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { phone, email, notes } = shop;
  return (
    <CardList>
      {phone !== '' && (
        <ListRow
          leading={<IconTile name="call" />}
          title={t('shops.call')}
          subtitle={phone}
          onPress={() => openUrl(toPhoneUrl(phone))}
        />
      )}
      {email !== '' && (
        <ListRow
          leading={<IconTile name="mail" />}
          title={t('shops.email')}
          subtitle={email}
          onPress={() => openUrl(toMailUrl(email))}
        />
      )}
      {phone === '' && email === '' && (
        <ListRow leading={<IconTile name="add" />} title={t('shops.addContact')} onPress={onEdit} />
      )}
      {notes !== '' && (
        <ListRow
          leading={<IconTile name="notes" tone="neutral" />}
          title={t('shops.form.notes')}
          subtitle={notes}
        />
      )}
    </CardList>
  );
}
