import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Item, ItemType } from '@/generated/api';
import { zItemType } from '@/generated/api/zod.gen';
import { useFormat } from '@/i18n';
import { useRecords } from '@/services';

import { searchItems } from '../searchItems';
import { isPending } from '../sections';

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

export function useListsViewModel(): ListsViewModel {
  const { timeZone, today } = useFormat();
  const type = zItemType.catch('task').parse(useLocalSearchParams().type);
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = searchText?.trim() ?? '';
  const matches = searchItems(useRecords('item'), query);

  const countByType = { task: 0, grocery: 0, appointment: 0 };
  for (const item of matches) {
    if (query !== '' || isPending(item, today, timeZone)) countByType[item.type] += 1;
  }

  return {
    type,
    selectType: (newType) => router.setParams({ type: newType }),
    searchText,
    setSearchText,
    query,
    items: matches.filter((item) => item.type === type),
    countByType,
  };
}
