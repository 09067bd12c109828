import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCY_CODES } from '@/domain/currencies';

import { OptionSheet } from './OptionSheet';

interface CurrencySheetProps {
  value: string;
  onChange(currency: string): void;
  onClose(): void;
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation();
  const codes = [...new Set([props.value, ...CURRENCY_CODES])];
  const options = codes.map((code) => ({ value: code, label: code }));
  return <OptionSheet title={t('common.currency')} options={options} {...props} />;
}
