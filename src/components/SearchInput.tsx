import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchInputProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clear}>
      <IconButton
        icon="close"
        tone="neutral"
        label={t('common.clear')}
        onPress={() => onChange('')}
      />
    </View>
  );
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={22} />}
      trailing={value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -spacing.md } });
