import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Activity, type ReactElement } from 'react';

import {
  FloatingAddButton,
  IconButton,
  SearchField,
  SegmentedControl,
  TabScreen,
  useBackButton,
} from '@/components';
import { SyncStatus } from '@/features/sync';
import { zItemType } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';

import { ItemList } from '../components/ItemList';
import { QuickAddField } from '../components/QuickAddField';
import { useListsViewModel } from '../hooks/useListsViewModel';
import { openNewItemForm } from '../navigation';

export function ListsScreen(): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { type, selectType, searchText, setSearchText, query, items, countByType } =
    useListsViewModel();
  const isSearchOpen = searchText !== null;
  useBackButton(isSearchOpen ? () => setSearchText(null) : undefined);
  const segments = zItemType.options.map((value) => ({
    value,
    label: t(`${value}.segment`),
    count: countByType[value],
  }));
  return (
    <TabScreen
      title={t('common:tabs.lists')}
      status={<SyncStatus />}
      actions={
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={t(isSearchOpen ? 'search.close' : 'search.open')}
          onPress={() => setSearchText(isSearchOpen ? null : '')}
        />
      }
      toolbar={
        <>
          {isSearchOpen && (
            <SearchField
              label={t('search.label')}
              value={searchText}
              onChange={setSearchText}
              autoFocus
            />
          )}
          <SegmentedControl segments={segments} value={type} onChange={selectType} />
          <Activity mode={type === 'grocery' && !isSearchOpen ? 'visible' : 'hidden'}>
            <QuickAddField type="grocery" label={t('grocery.quickAdd')} />
          </Activity>
        </>
      }
    >
      <ItemList type={type} items={items} pendingCount={countByType[type]} query={query} />
      <FloatingAddButton label={t(`${type}.add`)} onPress={() => openNewItemForm(type)} />
    </TabScreen>
  );
}
