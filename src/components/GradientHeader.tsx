import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/ThemeContext';
import { headerColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { contentStyles, type ContentWidth } from './contentStyles';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.4;

interface GradientHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title smaller and gives it three lines, for a name that must be read in full. */
  isTitleLong?: boolean;
  /** Adds a back button and makes the title smaller. */
  onBack?(): void;
  actions?: ReactNode;
  width?: ContentWidth;
  children?: ReactNode;
}

export function GradientHeader({
  title,
  subtitle,
  isTitleLong = false,
  onBack,
  actions,
  width = 'wide',
  children,
}: GradientHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const lineCount = onBack ? 1 : 2;
  const rootVariant = isTitleLong ? 'title' : 'headline';
  return (
    <LinearGradient
      colors={colors.headerGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.gradient, { paddingTop: Math.max(top, spacing.md) + spacing.sm }]}
    >
      <FocusedStatusBar style="light" />
      <View style={[contentStyles[width], styles.content]}>
        <Row gap="xs">
          {onBack && (
            <View style={styles.back}>
              <IconButton
                variant="header"
                icon="arrow-back"
                label={t('common.back')}
                onPress={onBack}
              />
            </View>
          )}
          <View style={styles.titles}>
            <Heading
              level={1}
              variant={onBack ? 'heading' : rootVariant}
              color={headerColors.text}
              numberOfLines={isTitleLong ? 3 : lineCount}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Heading>
            {!!subtitle && (
              <Text
                variant="detail"
                color={headerColors.textSecondary}
                numberOfLines={lineCount}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </Row>
        {children}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: {
    paddingBottom: 20,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  content: { gap: spacing.md },
  back: { marginLeft: -spacing.md },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
