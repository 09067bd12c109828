import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { Banner } from '@/components/Banner';
import { useSession } from '@/hooks/auth/useSession';
import { useSignIn } from '@/hooks/auth/useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { signedOutReason, lastEmail } = useSession();
  const flow = useSignIn();
  const [email, setEmail] = useState(lastEmail ?? '');

  if (flow.challenge) {
    return (
      <SignInLayout>
        <CodeStep flow={flow} email={flow.challenge.email} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout>
      {signedOutReason && (
        <Banner
          icon="info"
          title={t(`auth.signedOut.${signedOutReason}.title`)}
          message={t(`auth.signedOut.${signedOutReason}.message`)}
        />
      )}
      <EmailStep flow={flow} initialEmail={email} onEmailChange={setEmail} />
    </SignInLayout>
  );
}
