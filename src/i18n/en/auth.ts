export const auth = {
  tagline: 'Know what your bike needs next, by distance or by date.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  emailRequired: 'Enter your email address.',
  requestCode: 'Email me a code',
  or: 'or',
  google: 'Continue with Google',
  privacy: 'Your garage is private. No ads.',
  offlineMessage: 'Signing in needs a connection.',
  storageFailure: "This device couldn't store your sign-in. Free some space and try again.",
  signedOut: {
    session_expired: {
      title: 'Sign in again',
      message: 'Your session ended. Anything not yet synced is safe on this device.',
    },
    account_deleted: {
      title: 'Your account was deleted',
      message: 'Its records have been removed from this device.',
    },
  },
  code: {
    title: 'Check your email',
    message: 'Enter the 6-digit code that we sent to {{email}}. It works for 10 minutes.',
    label: 'Sign-in code',
    checking: 'Checking the code',
    resend: 'Request a new code',
    resent: 'We sent a new code',
    changeEmail: 'Use a different email',
  },
} as const;
