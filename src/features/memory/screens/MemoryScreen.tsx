import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  DetailScreen,
  EmptyState,
  FloatingAddButton,
  GroupedList,
  NoSearchResults,
  RECORD_APPEARANCE,
  SearchField,
} from '@/components';
import { Box, GUTTER } from '@/design-system';
import { searchRecords } from '@/domain/search';
import { SyncStatus } from '@/features/sync';
import { zMemoryKind } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/services';

import { MemoryRow } from '../components/MemoryRow';

const nameCollator = new Intl.Collator();

export function MemoryScreen(): ReactElement {
  const { t } = useTranslation('memory');
  const [query, setQuery] = useState('');
  const entries = [...useRecords('memoryEntry')].sort((first, second) =>
    nameCollator.compare(first.name, second.name),
  );
  const matches = searchRecords(entries, query, ({ name, facts }) => `${name} ${facts}`);
  const sections = zMemoryKind.options.map((kind) => {
    const items = matches.filter((entry) => entry.kind === kind);
    return { key: kind, title: t(`${kind}.section`), count: items.length, items };
  });

  function openNewEntryForm(): void {
    // The query could hide the new entry.
    setQuery('');
    router.navigate('/edit/memory');
  }

  return (
    <DetailScreen title={t('title')} actions={<SyncStatus />} isScrollable={false}>
      {entries.length > 0 && (
        <Box paddingX={GUTTER} paddingBottom={12}>
          <SearchField label={t('search')} value={query} onChange={setQuery} />
        </Box>
      )}
      <GroupedList
        sections={sections}
        getItemKey={(entry) => entry.id}
        renderItem={(entry) => <MemoryRow entry={entry} />}
        empty={
          entries.length > 0 ? (
            <NoSearchResults query={query} />
          ) : (
            <EmptyState
              {...RECORD_APPEARANCE.memoryEntry}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('form.new'), onPress: openNewEntryForm }}
            />
          )
        }
      />
      <FloatingAddButton label={t('add')} onPress={openNewEntryForm} />
    </DetailScreen>
  );
}
