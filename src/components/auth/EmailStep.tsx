import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { SignInFlow } from '@/hooks/auth/useSignIn';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useForm } from '@/hooks/forms/useForm';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { SignInFailureMessage } from './SignInFailureMessage';

interface EmailStepProps {
  flow: SignInFlow;
  initialEmail: string;
  onEmailChange(email: string): void;
}

export function EmailStep({ flow, initialEmail, onEmailChange }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fields = useFieldSchemas();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: object({ email: fields.email.required(t('auth.emailRequired')) }),
    isGuarded: false,
    onSubmit({ email }) {
      onEmailChange(email);
      return flow.requestCode(email);
    },
  });
  return (
    <FormikProvider value={form}>
      <Column gap="md">
        <TextField
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        {flow.failure && <SignInFailureMessage failure={flow.failure} />}
        <SubmitButton label={t('auth.requestCode')} />
        {flow.hasGoogle && (
          <>
            <Row gap="md">
              <View style={styles.rule} />
              <Text variant="detail" tone="neutral">
                {t('auth.or')}
              </Text>
              <View style={styles.rule} />
            </Row>
            <Button
              variant="secondary"
              label={t('auth.google')}
              isLoading={flow.pendingAction === 'google'}
              onPress={flow.continueWithGoogle}
            />
          </>
        )}
        <Text variant="caption" tone="neutral" isCentered>
          {t('auth.privacy')}
        </Text>
      </Column>
    </FormikProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
