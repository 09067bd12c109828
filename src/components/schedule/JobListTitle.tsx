import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/Section';
import { spacing } from '@/theme/tokens';

interface JobListTitleProps {
  jobCount: number;
  onSetLastDone(): void;
}

export function JobListTitle({ jobCount, onSetLastDone }: JobListTitleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionTitle
      title={t('schedule.jobCount', { count: jobCount })}
      trailing={
        <Button
          isCompact
          variant="text"
          icon="done-all"
          label={t('schedule.lastDone.forSeveral')}
          onPress={onSetLastDone}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
