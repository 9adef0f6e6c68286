import { useState } from 'react';

import { useRouteParamState } from '@/components';
import type { Item, ItemType } from '@/generated/api';
import { zItemType } from '@/generated/api/zod.gen';
import { useFormat } from '@/i18n';

import { searchItems } from '../searchItems';
import { isPending } from '../sections';
import { useListedItems } from './useListedItems';

interface ListsViewModel {
  type: ItemType;
  selectType: (type: ItemType) => void;
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText: (text: string | null) => void;
  query: string;
  /** The items of `type` that match `query`. */
  items: readonly Item[];
  /** The number of matches during a search, and otherwise of pending items. */
  countByType: Record<ItemType, number>;
}

function countItemsByType(items: readonly Item[]): Record<ItemType, number> {
  const countByType = { task: 0, grocery: 0, appointment: 0 };
  for (const item of items) countByType[item.type] += 1;
  return countByType;
}

export function useListsViewModel(): ListsViewModel {
  const { timeZone, today } = useFormat();
  const [type, selectType] = useRouteParamState('type', zItemType, 'task');
  const listedItems = useListedItems();
  const [searchText, setSearchText] = useState<string | null>(null);

  // The React Compiler memoizes these only if no hook is called between them.
  const query = searchText?.trim() ?? '';
  const matches = searchItems(listedItems, query);
  const countedItems = query ? matches : matches.filter((item) => isPending(item, today, timeZone));

  return {
    type,
    selectType,
    searchText,
    setSearchText,
    query,
    items: matches.filter((item) => item.type === type),
    countByType: countItemsByType(countedItems),
  };
}
