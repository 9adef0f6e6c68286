import { NOW } from './fixtures';

/** Runs on Fridays at 08:00. The first Friday after NOW is 15 January. */
export function buildRoutine(instruction, fields = {}) {
  return {
    id: crypto.randomUUID(),
    instruction,
    schedule: { repeat: 'weekly', startDate: '2027-01-15', startTime: '08:00' },
    enabled: true,
    lastRunAt: null,
    lastResult: null,
    createdAt: NOW,
    deletedAt: null,
    ...fields,
  };
}
