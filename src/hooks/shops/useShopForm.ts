import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useServices } from '@/context/ServicesContext';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useDeleteRecord } from '@/hooks/data/useDeleteRecord';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { Shop } from '@/types/records';

type ShopFormValues = Pick<Shop, 'name' | 'phone' | 'email' | 'notes'>;

export function useShopForm(shop: Shop | undefined): {
  form: Form<ShopFormValues>;
  confirmDeletion(): Promise<void>;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const fields = useFieldSchemas();
  const deleteRecord = useDeleteRecord();
  const goBack = useGoBack();
  const saveChanges = useSaveChanges();
  const [id] = useState(() => shop?.id ?? createId());
  const { name = '', phone = '', email = '', notes = '' } = shop ?? {};

  const form = useForm({
    initialValues: { name, phone, email, notes },
    schema: object({
      name: fields.name.required(t('shops.form.nameRequired')),
      phone: fields.name.matches(/\d/, {
        message: t('shops.form.phoneInvalid'),
        excludeEmptyString: true,
      }),
      email: fields.email,
      notes: fields.note,
    }),
    async onSubmit(values) {
      if (await saveChanges([{ entity: 'shops', record: { ...shop, ...values, id } }])) goBack();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const texts = { title: t('shops.delete.title', { name }), message: t('shops.delete.message') };
    if (!(await deleteRecord({ entity: 'shops', deletedId: id }, texts))) return;
    form.allowExit();
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Shops' }));
  }

  return { form, confirmDeletion };
}
