import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { DetailScreen, EmptyState, GroupedList, IconButton, ListRow } from '@/components';
import { Box, Text } from '@/design-system';
import { useDeleteWithUndo } from '@/features/records';
import { SyncStatus } from '@/features/sync';
import type { CategoryRule } from '@/generated/api';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/services';

import { CATEGORY_APPEARANCE, useCategoryLabel } from '../categories';
import { formatMerchant } from '../formatMerchant';

export function CategoryRulesScreen(): ReactElement {
  const { t } = useTranslation('money');
  const rules = [...useRecords('categoryRule')].sort((first, second) =>
    first.merchant.localeCompare(second.merchant),
  );
  const explanation = (
    <Box paddingX={4} paddingBottom={12}>
      <Text variant="small" color="textSecondary">
        {t('categoryRules.explanation')}
      </Text>
    </Box>
  );
  return (
    <DetailScreen title={t('categoryRules.title')} actions={<SyncStatus />} isScrollable={false}>
      <GroupedList
        sections={[{ key: 'rules', items: rules }]}
        getItemKey={(rule) => rule.id}
        renderItem={(rule) => <CategoryRuleRow rule={rule} />}
        header={rules.length > 0 ? explanation : undefined}
        empty={
          <EmptyState
            icon={Tag}
            title={t('categoryRules.emptyTitle')}
            message={t('categoryRules.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}

function CategoryRuleRow({ rule }: { rule: CategoryRule }): ReactElement {
  const { t } = useTranslation('money');
  const getCategoryLabel = useCategoryLabel();
  const deleteWithUndo = useDeleteWithUndo();
  const merchant = formatMerchant(rule.merchant);
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[rule.category]}
      title={merchant}
      subtitle={getCategoryLabel(rule.category)}
      trailingControl={
        <IconButton
          icon={Trash}
          label={t('categoryRules.delete', { merchant })}
          variant="plain"
          onPress={() => deleteWithUndo('categoryRule', [rule.id], t('categoryRules.deleted'))}
        />
      }
    />
  );
}
