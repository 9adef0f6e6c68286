export const sync = {
  synced: { title: 'All synced', message: 'Everything on this phone is saved to your account.' },
  offline: {
    badge: 'Offline',
    title: 'You’re offline',
    message: 'Keep going. Your changes are saved on this phone and sync when you’re back online.',
  },
  serverProblem: {
    badge: 'Not synced',
    title: 'Can’t sync right now',
    message: 'The problem is on our side. Your changes are saved on this phone and we keep trying.',
  },
  storageFull: {
    badge: 'Storage full',
    title: 'Couldn’t save on this phone',
    message: 'Free up some storage. Until then, changes made offline are lost if the app closes.',
  },
  rejected: {
    badge: 'Not saved',
    title: 'Some changes weren’t saved',
    message: 'These couldn’t be saved to your account and were undone. Please make them again.',
  },
  pending_one: '{{count}} change is waiting to sync',
  pending_other: '{{count}} changes are waiting to sync',
  rejectedEdit: 'Couldn’t save “{{name}}”',
  unnamedEdit: 'A recent change',
  firstSync: 'Getting your things ready…',
  firstSyncFailed: 'Beres needs a connection once, to bring your data to this phone.',
  unreadableStorage: 'Beres couldn’t read its data on this phone. Nothing was deleted.',
  failures: {
    offline: 'No connection',
    timeout: 'That took too long. Try again.',
    rate_limited: 'Too many tries. Wait a few minutes and try again.',
    not_found: 'This is no longer available.',
    unknown: 'Something went wrong on our side. Try again in a moment.',
  },
} as const;
