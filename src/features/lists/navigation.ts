import { router } from 'expo-router';

import { getRecordHref } from '@/features/records';
import type { Item, ItemType } from '@/generated/api';

export function openItemForm(item: Item): void {
  router.navigate(getRecordHref({ entity: 'item', record: item }));
}

export function openNewItemForm(type: ItemType): void {
  router.navigate({ pathname: '/edit/item', params: { type } });
}
