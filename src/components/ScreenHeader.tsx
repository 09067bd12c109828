import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';
import { useGoBack } from '@/hooks/common/useGoBack';
import { spacing } from '@/theme/tokens';

import { contentStyles, type ContentWidth } from './contentStyles';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  exitIcon?: 'back' | 'close';
  /** Replaces going back, as for the previous step of a flow. */
  onExit?(): void;
  actions?: ReactNode;
  width?: ContentWidth;
}

export function ScreenHeader({
  title,
  subtitle,
  exitIcon = 'back',
  onExit,
  actions,
  width = 'narrow',
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <Row
      gap="xs"
      style={[
        contentStyles[width],
        styles.header,
        { paddingTop: Math.max(top, spacing.sm) + spacing.sm },
      ]}
    >
      <FocusedStatusBar style={isDark ? 'light' : 'dark'} />
      <IconButton
        icon={exitIcon === 'back' ? 'arrow-back' : 'close'}
        label={t(`common.${exitIcon}`)}
        onPress={onExit ?? goBack}
      />
      <View style={styles.titles}>
        <Heading level={1} variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Heading>
        {!!subtitle && (
          <Text variant="detail" tone="neutral" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 6, paddingBottom: spacing.xs },
  titles: { flex: 1 },
});
