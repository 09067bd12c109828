import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FieldError } from '@/components/form/FieldLayout';
import type { SignInFailure } from '@/hooks/auth/useSignIn';
import { getFailureText } from '@/i18n/failures';

export function SignInFailureMessage({ failure }: { failure: SignInFailure }): ReactElement {
  const { t } = useTranslation();
  switch (failure) {
    case 'offline':
      return (
        <Banner
          icon="cloud-off"
          tone="overdue"
          title={t('failures.offline')}
          message={t('auth.offlineMessage')}
        />
      );
    case 'storage_failed':
      return <FieldError error={t('auth.storageFailure')} />;
    // The address is the only field that the rider can get wrong in a way the server refuses.
    case 'invalid_field':
      return <FieldError error={t('common.validation.email')} />;
    default:
      return <FieldError error={getFailureText(t, failure)} />;
  }
}
