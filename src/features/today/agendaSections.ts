/** The parts of an Agenda that need attention, in display order. */
export const OPEN_SECTION_NAMES = [
  'overdueTasks',
  'appointments',
  'dueTasks',
  'bills',
  'receivables',
  'goals',
] as const;
