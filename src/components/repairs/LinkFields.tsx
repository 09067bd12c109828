import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Stack';
import { LIMITS } from '@/domain/limits';
import { useFormField } from '@/hooks/forms/useFormField';
import { spacing } from '@/theme/tokens';

export function LinkFields(): ReactElement {
  const { t } = useTranslation();
  const { value: links, setValue: setLinks } = useFormField<string[]>('links');
  return (
    <Column gap="md">
      {links.map((url, index) => (
        <TextField
          key={index}
          name={`links.${index}`}
          label={t('repairs.form.link', { number: index + 1 })}
          placeholder={t('repairs.form.linkPlaceholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={url === ''}
          trailing={
            <View style={styles.remove}>
              <IconButton
                icon="close"
                tone="neutral"
                label={t('repairs.form.removeLink', { number: index + 1 })}
                onPress={() => setLinks(links.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          }
        />
      ))}
      {links.length < LIMITS.linkCount && (
        <Button
          variant="secondary"
          isCompact
          icon="add-link"
          label={t('repairs.form.addLink')}
          onPress={() => setLinks([...links, ''])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: -spacing.md } });
