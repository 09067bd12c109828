export const settings = {
  title: 'Settings',
  subtitle: 'Your account and preferences',
  signedInAs: 'Signed in as',
  reminders: 'Reminders',
  remindersOn: {
    both: 'Notifications and email',
    push: 'Notifications only',
    email: 'Email only',
    none: 'Off',
  },
  sync: 'Sync',
  defaults: 'Defaults',
  defaultsNote: 'New bikes and services start with these. Each bike keeps its own unit.',
  unit: 'Distance unit',
  appearance: 'Appearance',
  theme: { label: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  themeFailure: "The theme couldn't be saved on this device.",
  account: 'Account',
  version: 'Tappet {{version}} · No ads, no tracking',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your garage stays in your account and is removed from this device.',
    unsyncedTitle_one: "{{count}} change hasn't synced",
    unsyncedTitle_other: "{{count}} changes haven't synced",
    unsyncedMessage:
      'Anything not synced exists only on this device, and is lost if you sign out now.',
    unsyncedAction: 'Sign out anyway',
    failure: "This device couldn't be cleared. Sign in and out again.",
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      "This permanently deletes every bike, service, repair and shop of {{email}} on all your devices, and turns off your shared links. It can't be undone. To keep a history, export it first.",
    confirm: 'Delete everything',
  },
} as const;
