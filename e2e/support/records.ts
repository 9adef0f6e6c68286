import { createItem } from '@/domain/items';

import { NOW } from './fixtures';

/** `input` is that of `createItem`, such as `{ schedule: { date: '2027-01-12' } }`. */
export function buildItem(type, title, input = {}) {
  return createItem({ id: crypto.randomUUID(), type, title, ...input }, NOW, 'Asia/Jakarta');
}
