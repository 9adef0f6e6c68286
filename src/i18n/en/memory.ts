export const memory = {
  title: 'Memory',
  add: 'Add to memory',
  search: 'Search memory',
  emptyTitle: 'Say it once',
  emptyMessage:
    'Keep facts about people and things here, or tell Chat: “remember, Rina is allergic to peanuts”.',
  deleted: 'Removed from memory',
  person: {
    label: 'Person',
    section: 'People',
    namePlaceholder: 'e.g. Rina',
    factsPlaceholder: 'e.g. Allergic to peanuts',
    factsHint:
      'One fact a line. Add who they are to you, like “wife”, and Chat knows who you mean.',
  },
  thing: {
    label: 'Thing',
    section: 'Things',
    namePlaceholder: 'e.g. Car plate',
    factsPlaceholder: 'e.g. B 1234 XY',
    factsHint: 'One fact a line. Ask Chat for it by name whenever you need it.',
  },
  form: { new: 'New memory', edit: 'Edit memory', kind: 'Kind', name: 'Name', facts: 'Facts' },
} as const;
