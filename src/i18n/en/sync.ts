export const sync = {
  state: {
    synced: 'Everything is synced',
    pending_one: 'Syncing {{count}} change',
    pending_other: 'Syncing {{count}} changes',
    offline_zero: 'Offline · your garage still works',
    offline_one: 'Offline · {{count}} change waiting to sync',
    offline_other: 'Offline · {{count}} changes waiting to sync',
    failed: "Couldn't sync · trying again soon",
    rejected_one: '{{count}} change needs your attention',
    rejected_other: '{{count}} changes need your attention',
  },
  firstSync: {
    failedTitle: "Your garage didn't load",
    message: 'Tappet needs a connection once to bring your records to this device.',
  },
} as const;
