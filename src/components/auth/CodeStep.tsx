import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/context/ThemeContext';
import type { SignInFlow } from '@/hooks/auth/useSignIn';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useToast } from '@/hooks/common/useToast';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing, typography } from '@/theme/tokens';

import { SignInFailureMessage } from './SignInFailureMessage';

export function CodeStep({ flow, email }: { flow: SignInFlow; email: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { showSuccess } = useToast();
  const inputRef = useRef<OtpInputRef>(null);
  const isCodeVoid = flow.failure === 'code_attempts_exceeded' || flow.failure === 'code_expired';

  useAndroidBack(flow.cancelChallenge);

  async function verifyCode(code: string): Promise<void> {
    if (!(await flow.verifyCode(code))) inputRef.current?.clear();
  }

  async function requestNewCode(): Promise<void> {
    inputRef.current?.clear();
    if (await flow.requestCode(email)) showSuccess(t('auth.code.resent'));
  }

  return (
    <Column gap="md">
      <Column gap="xs">
        <Heading variant="title">{t('auth.code.title')}</Heading>
        <Text tone="neutral">{isCodeVoid ? email : t('auth.code.message', { email })}</Text>
      </Column>
      {!isCodeVoid && (
        <OtpInput
          ref={inputRef}
          numberOfDigits={6}
          focusColor={colors.primary}
          onFilled={verifyCode}
          textInputProps={{ 'aria-label': t('auth.code.label'), autoComplete: 'one-time-code' }}
          textProps={{ maxFontSizeMultiplier: 1.4 }}
          theme={{
            containerStyle: styles.digits,
            pinCodeContainerStyle: styles.digit,
            pinCodeTextStyle: styles.digitText,
          }}
        />
      )}
      {flow.pendingAction === 'verify' && (
        <ActivityIndicator aria-label={t('auth.code.checking')} color={colors.primary} />
      )}
      {flow.failure && <SignInFailureMessage failure={flow.failure} />}
      <Column gap="xs">
        <Button
          variant={isCodeVoid ? 'primary' : 'secondary'}
          label={t('auth.code.resend')}
          isLoading={flow.pendingAction === 'request'}
          onPress={requestNewCode}
        />
        <Button variant="text" label={t('auth.code.changeEmail')} onPress={flow.cancelChallenge} />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  digits: { gap: spacing.sm },
  digit: { flex: 1, height: 56, borderRadius: radius.field, borderColor: colors.switchTrack },
  digitText: { ...typography.title, color: colors.text },
}));
