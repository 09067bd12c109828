import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ScheduleTemplate } from '@/domain/schedule/types';
import { useTemplateText } from '@/hooks/schedule/useTemplateText';
import { spacing } from '@/theme/tokens';

interface SourceBannerProps {
  /** Null is the general checklist. Undefined is a template that the device's catalog lacks. */
  template: ScheduleTemplate | null | undefined;
  action?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

/** Names where a schedule's intervals come from. */
export function SourceBanner({ template, action }: SourceBannerProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getEdition } = useTemplateText();
  const button = action && <Button {...action} isCompact variant="text" style={styles.button} />;

  if (template === null) {
    const message = t('schedule.source.generalMessage');
    return (
      <Banner icon="checklist" title={t('schedule.source.general')} message={message}>
        {button}
      </Banner>
    );
  }
  const sourceTexts = template ? [`${template.sourceTitle}.`, template.note] : [];
  return (
    <Banner
      icon="menu-book"
      title={template ? getName(template) : t('schedule.source.manufacturer')}
      message={template && getEdition(template)}
    >
      <Text variant="detail" tone="primary">
        {[...sourceTexts, t('schedule.source.lastWord')].filter(Boolean).join(' ')}
      </Text>
      {button}
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.sm },
});
