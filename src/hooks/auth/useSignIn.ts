import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useApiClient } from '@/hooks/data/useApiClient';
import type { FailureCode } from '@/i18n/failures';
import { getAccountDefaults } from '@/services/accountDefaults';
import {
  requestSignInCode,
  type Session,
  signInWithGoogle,
  verifySignInCode,
} from '@/services/api/auth';

import { useSession } from './useSession';

export type SignInFailure = FailureCode | 'storage_failed';

type SignInAction = 'request' | 'verify' | 'google';

/** An emailed code that the rider has yet to enter. It may also confirm a Google account. */
interface Challenge {
  email: string;
  googleIdToken?: string;
}

export interface SignInFlow {
  challenge: Challenge | null;
  pendingAction: SignInAction | null;
  failure: SignInFailure | null;
  hasGoogle: boolean;
  /** Each action resolves to whether it succeeded. */
  requestCode(email: string): Promise<boolean>;
  verifyCode(code: string): Promise<boolean>;
  continueWithGoogle(): Promise<boolean>;
  cancelChallenge(): void;
}

export function useSignIn(): SignInFlow {
  const client = useApiClient();
  const { googleSignIn } = useServices();
  const { startSession } = useSession();
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const [pendingAction, setPendingAction] = useState<SignInAction | null>(null);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  async function runAction(
    action: SignInAction,
    perform: () => Promise<SignInFailure | null>,
  ): Promise<boolean> {
    setPendingAction(action);
    setFailure(null);
    const actionFailure = await perform();
    setFailure(actionFailure);
    setPendingAction(null);
    return actionFailure === null;
  }

  function storeSession(session: Session): Promise<SignInFailure | null> {
    return startSession(session).then(
      () => null,
      () => 'storage_failed',
    );
  }

  async function requestCode(email: string): Promise<SignInFailure | null> {
    const result = await requestSignInCode(client, email);
    if (!result.isOk) return result.error.code;
    setChallenge({ ...challenge, email });
    return null;
  }

  async function verifyCode(code: string): Promise<SignInFailure | null> {
    if (!challenge) return 'code_expired';
    const defaults = getAccountDefaults();
    const result = await verifySignInCode(client, { ...challenge, code, defaults });
    return result.isOk ? storeSession(result.value) : result.error.code;
  }

  async function continueWithGoogle(): Promise<SignInFailure | null> {
    let idToken;
    try {
      idToken = await googleSignIn?.requestIdToken();
    } catch {
      return 'google_token_invalid';
    }
    if (!idToken) return null;
    const result = await signInWithGoogle(client, { idToken, defaults: getAccountDefaults() });
    if (!result.isOk) return result.error.code;
    if ('token' in result.value) return storeSession(result.value);
    setChallenge({ email: result.value.email, googleIdToken: idToken });
    return null;
  }

  return {
    challenge,
    pendingAction,
    failure,
    hasGoogle: googleSignIn !== null,
    requestCode: (email) => runAction('request', () => requestCode(email)),
    verifyCode: (code) => runAction('verify', () => verifyCode(code)),
    continueWithGoogle: () => runAction('google', continueWithGoogle),
    cancelChallenge() {
      setChallenge(null);
      setFailure(null);
    },
  };
}
