import type { ReactElement } from 'react';

import { Text } from '@/components/Text';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  unit?: string;
  hasDecimals?: boolean;
}

/** Holds the typed text, which a schema from useFieldSchemas parses. */
export function NumberField({ unit, hasDecimals, ...props }: NumberFieldProps): ReactElement {
  const unitText = unit !== undefined && (
    <Text variant="detail" tone="neutral">
      {unit}
    </Text>
  );
  return (
    <TextField
      inputMode={hasDecimals ? 'decimal' : 'numeric'}
      autoComplete="off"
      selectTextOnFocus
      trailing={unitText}
      {...props}
    />
  );
}
