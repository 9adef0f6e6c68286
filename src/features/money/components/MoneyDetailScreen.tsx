import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';

import { AmountMaskButton, DetailScreen, IconButton } from '@/components';
import { useTranslation } from '@/i18n';

interface MoneyDetailScreenProps {
  title: string;
  editHref: string;
  footer: ReactNode;
  /** A GroupedList. */
  children: ReactNode;
}

export function MoneyDetailScreen({
  editHref,
  ...screenProps
}: MoneyDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      {...screenProps}
      isScrollable={false}
      actions={
        <>
          <AmountMaskButton />
          <IconButton
            icon={Pencil}
            label={t('actions.edit')}
            onPress={() => router.push(editHref)}
          />
        </>
      }
    />
  );
}
