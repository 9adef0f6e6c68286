import type { ReactElement } from 'react';

import { Amount, ListRow } from '@/components';
import type { ColorName } from '@/design-system';
import type { Category, Transaction } from '@/generated/api';
import { useTranslation } from '@/i18n';

import { CATEGORY_APPEARANCE, getDisplayCategory, useCategoryLabel } from '../categories';

interface TransactionRowProps {
  transaction: Pick<Transaction, 'description' | 'amountMinor' | 'category'>;
  /** Replaces the description. */
  title?: string;
  /** Replaces the category's name. */
  subtitle?: string;
  onPress?: () => void;
}

function getAmountColor(amountMinor: number, category: Category): ColorName {
  if (category === 'transfer') return 'textSecondary';
  return amountMinor > 0 ? 'accent' : 'text';
}

export function TransactionRow({
  transaction,
  title,
  subtitle,
  onPress,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation('money');
  const getCategoryLabel = useCategoryLabel();
  const { description, amountMinor } = transaction;
  const category = getDisplayCategory(transaction);
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[category]}
      title={title || description || t('transactions.noDescription')}
      subtitle={subtitle ?? getCategoryLabel(category)}
      value={
        <Amount
          amountMinor={amountMinor}
          variant="small"
          hasPlusSign
          color={getAmountColor(amountMinor, category)}
        />
      }
      onPress={onPress}
    />
  );
}
