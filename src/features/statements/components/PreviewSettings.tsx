import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';

import { ListRow, RowGroup, Sheet, Toggle } from '@/components';
import { useTranslation } from '@/i18n';

import { BankAccountForm } from './BankAccountForm';
import type { PreviewProps } from './PreviewFrame';

export function PreviewSettings({ viewModel }: PreviewProps): ReactElement {
  const { t } = useTranslation('statements');
  const [isAccountOpen, setIsAccountOpen] = useState(false);
  const { preview, options, isPending, changeOptions, reopenQuestion } = viewModel;

  function changeAccount(bankAccountName: string): void {
    setIsAccountOpen(false);
    changeOptions({ bankAccountName });
  }

  return (
    <>
      <RowGroup title={t('settings.title')}>
        <ListRow
          icon={Landmark}
          title={t('settings.account')}
          subtitle={preview.bankAccountName}
          hasChevron
          onPress={() => setIsAccountOpen(true)}
        />
        {preview.columns.length > 0 && (
          <ListRow
            icon={Columns3}
            title={t('settings.columns')}
            subtitle={t('settings.columnsHint')}
            hasChevron
            onPress={() => reopenQuestion('mapping')}
          />
        )}
        {options.dateOrder && (
          <ListRow
            icon={CalendarDays}
            title={t('dateOrder.label')}
            subtitle={t(`dateOrder.${options.dateOrder}`)}
            hasChevron
            onPress={() => reopenQuestion('dateOrder')}
          />
        )}
        {options.year !== undefined && (
          <ListRow
            icon={CalendarDays}
            title={t('year.label')}
            subtitle={options.year}
            hasChevron
            onPress={() => reopenQuestion('year')}
          />
        )}
        <ListRow
          icon={ArrowUpDown}
          title={t('settings.swapSigns')}
          subtitle={t('settings.swapSignsHint')}
          trailingControl={
            <Toggle
              label={t('settings.swapSigns')}
              isChecked={options.invertSigns ?? false}
              disabled={isPending}
              onChange={(invertSigns) => changeOptions({ invertSigns })}
            />
          }
        />
      </RowGroup>
      <Sheet
        isOpen={isAccountOpen}
        onClose={() => setIsAccountOpen(false)}
        title={t('settings.account')}
      >
        <BankAccountForm
          initialName={preview.bankAccountName}
          isPending={isPending}
          onSubmit={changeAccount}
        />
      </Sheet>
    </>
  );
}
