import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHideSplashScreen } from '@/hooks/common/useHideSplashScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailureViewProps {
  kind: 'crash' | 'loadFailure' | 'downloadFailure';
  onRetry(): void;
}

/** Fills the window when the app cannot show any screen. */
export function FailureView({ kind, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useHideSplashScreen();
  return (
    <View style={styles.container}>
      <EmptyState
        icon="report"
        tone="overdue"
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
