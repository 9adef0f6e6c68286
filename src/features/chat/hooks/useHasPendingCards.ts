import { addMinutes, compareInstants, getMonth, MINUTES_PER_DAY } from '@/domain/dates';
import { useDatabaseState, useMonths, useNow, useRecords } from '@/services';

/** A card that stays pending for longer was probably left unsaved on purpose. */
const MAX_CARD_AGE_MINUTES = 2 * MINUTES_PER_DAY;

/** Reports whether a recent card of a message that is not deleted is neither saved nor dropped. */
export function useHasPendingCards(): boolean {
  const now = useNow();
  const since = addMinutes(now, -MAX_CARD_AGE_MINUTES);
  const months = [getMonth(since), getMonth(now)];
  useMonths('message', months);
  useMonths('parsedItem', months);
  const messages = useDatabaseState(({ tables }) => tables.message);
  return useRecords('parsedItem').some(
    ({ status, createdAt, messageId }) =>
      status === 'pending' &&
      compareInstants(createdAt, since) > 0 &&
      !messages.get(messageId)?.deletedAt,
  );
}
