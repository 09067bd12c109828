import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrencySheet } from '@/components/CurrencySheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormField } from '@/hooks/forms/useFormField';
import { layout, spacing } from '@/theme/tokens';

import { NumberField } from './NumberField';
import type { TextFieldProps } from './TextField';

/** An amount with a picker for the form's `currency` field. */
export function MoneyField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const currency = useFormField<string>('currency');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currencyButton = (
    <Touchable
      aria-label={t('common.currencyValue', { currency: currency.value })}
      onPress={() => setIsPickerOpen(true)}
      style={styles.currency}
    >
      <Text variant="detail" tone="neutral">
        {currency.value}
      </Text>
      <Icon name="arrow-drop-down" size={20} />
    </Touchable>
  );
  return (
    <>
      <NumberField hasDecimals trailing={currencyButton} {...props} />
      {isPickerOpen && (
        <CurrencySheet
          value={currency.value}
          onChange={currency.setValue}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  currency: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
});
