export const proposals = {
  title: 'Proposals',
  pending: 'Waiting for you',
  history: 'History',
  emptyTitle: 'No proposals yet',
  emptyMessage:
    'Routines and linked assistants suggest changes here. Nothing changes until you approve.',
  openRoutines: 'Set up a routine',
  openConnections: 'Link an assistant',
  nothingPending: 'Nothing is waiting for you.',
  offline: 'Beres can’t be reached. Approving or rejecting needs a connection.',
  idea: 'Idea',
  timeLeft: '{{duration}} left',
  approve: 'Approve',
  reject: 'Reject',
  showChanges_one: 'Show {{count}} change',
  showChanges_other: 'Show {{count}} changes',
  hideChanges: 'Hide changes',
  statuses: { approved: 'Approved', rejected: 'Rejected', expired: 'Expired' },
  toasts: { approved: 'Approved and saved', rejected: 'Rejected. Nothing was changed.' },
  closed: 'This proposal has expired or was already decided.',
  outdated: {
    title: 'Out of date',
    message:
      'Your data changed after this was proposed, so it can’t be approved. Reject it to keep what you have.',
  },
  conflicts: {
    edited: 'This has been changed since',
    deleted: 'This has been deleted since',
    parentDeleted: 'What this belongs to has been deleted',
  },
} as const;
