import { useEffect, useState } from 'react';

import { durations } from '@/design-system';
import type { Item } from '@/generated/api';
import { useDeferredRecords } from '@/services';

function countDone(items: readonly Item[]): number {
  return items.filter((item) => item.status === 'done').length;
}

/**
 * Returns the items to group into sections. Completions are debounced, so that a row shows its
 * check mark before it moves, and rows keep their positions during consecutive taps.
 */
export function useListedItems(): readonly Item[] {
  const items = useDeferredRecords('item');
  const [listedItems, setListedItems] = useState(items);
  if (items !== listedItems && countDone(items) <= countDone(listedItems)) setListedItems(items);

  useEffect(() => {
    const timeout = setTimeout(() => setListedItems(items), durations.slow);
    return () => clearTimeout(timeout);
  }, [items]);

  return listedItems;
}
