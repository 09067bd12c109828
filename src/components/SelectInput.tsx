import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { InputFrame } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectInputProps {
  label: string;
  /** Empty shows the placeholder. */
  text: string;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** A button that looks like a field and opens a picker. */
export function SelectInput({
  label,
  text,
  placeholder,
  icon = 'expand-more',
  isInvalid,
  onPress,
}: SelectInputProps): ReactElement {
  const { t } = useTranslation();
  const value = text || (placeholder ?? t('common.choose'));
  return (
    <Touchable
      aria-label={t('common.fieldValue', { label, value })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <InputFrame isInvalid={isInvalid}>
        <Text tone={text ? undefined : 'neutral'} numberOfLines={1} style={styles.text}>
          {value}
        </Text>
        <Icon name={icon} size={22} />
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
