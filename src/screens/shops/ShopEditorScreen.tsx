import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { useRecord } from '@/hooks/data/useRecord';
import { useShopForm } from '@/hooks/shops/useShopForm';
import type { RootScreenProps } from '@/types/navigation';
import type { Shop } from '@/types/records';

export function ShopEditorScreen({ route }: RootScreenProps<'ShopEditor'>): ReactElement {
  const shopId = route.params?.shopId;
  const shop = useRecord('shops', shopId);
  return shopId && !shop ? <MissingRecordScreen /> : <ShopForm shop={shop} />;
}

function ShopForm({ shop }: { shop: Shop | undefined }): ReactElement {
  const { t } = useTranslation();
  const { form, confirmDeletion } = useShopForm(shop);
  return (
    <FormScreen
      form={form}
      title={t(shop ? 'shops.edit' : 'shops.form.addTitle')}
      submitLabel={t('shops.form.save')}
    >
      <TextField
        name="name"
        label={t('shops.form.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        name="phone"
        label={t('shops.form.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
      />
      <TextField
        name="email"
        label={t('shops.form.email')}
        placeholder={t('common.optional')}
        hint={t('shops.form.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        name="notes"
        label={t('shops.form.notes')}
        placeholder={t('shops.form.notesPlaceholder')}
        multiline
      />
      {shop && (
        <Button variant="dangerText" label={t('shops.delete.action')} onPress={confirmDeletion} />
      )}
    </FormScreen>
  );
}
