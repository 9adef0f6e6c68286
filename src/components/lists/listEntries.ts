import type { SectionLabelProps } from './SectionLabel';

export interface ListSection<Item> extends Partial<SectionLabelProps> {
  key: string;
  items: readonly Item[];
  /** The section starts collapsed, and its label toggles it. Requires `title`. */
  isCollapsible?: boolean;
}

export interface LabelEntry {
  type: 'label';
  key: string;
  label: Partial<SectionLabelProps>;
  /** Undefined for a section that is not collapsible. */
  isExpanded: boolean | undefined;
}

interface RowEntry<Item> {
  type: 'row';
  key: string;
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

export type ListEntry<Item> = LabelEntry | RowEntry<Item>;

/** Returns a label entry and the visible row entries of each non-empty section. */
export function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  expandedKeys: readonly string[],
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  return sections.flatMap(({ key, items, isCollapsible, ...label }): ListEntry<Item>[] => {
    if (items.length === 0) return [];
    const isExpanded = isCollapsible ? expandedKeys.includes(key) : undefined;
    const rows = (isExpanded === false ? [] : items).map((item, index): RowEntry<Item> => ({
      type: 'row',
      key: `${key}/${getItemKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return [{ type: 'label', key, label, isExpanded }, ...rows];
  });
}
