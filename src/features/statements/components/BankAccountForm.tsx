import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Button, ChipGroup, useAppForm } from '@/components';
import { zBankAccount } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/services';

const schema = z.object({ name: z.string().trim().pipe(zBankAccount.shape.name) });

interface BankAccountFormProps {
  initialName: string;
  isPending: boolean;
  onSubmit: (name: string) => void;
}

/** Selects an existing bank account or names a new one. */
export function BankAccountForm({
  initialName,
  isPending,
  onSubmit,
}: BankAccountFormProps): ReactElement {
  const { t } = useTranslation(['statements', 'common']);
  const options = useRecords('bankAccount').map(({ name }) => ({ value: name, label: name }));
  const form = useAppForm({
    defaultValues: { name: initialName },
    validators: { onChange: schema },
    onSubmit: ({ value }) => onSubmit(schema.parse(value).name),
  });
  const typedName = useSelector(form.store, (state) => state.values.name);
  return (
    <>
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t('settings.accountName')} hint={t('settings.accountHint')} />
        )}
      </form.AppField>
      {options.length > 0 && (
        <ChipGroup
          label={t('settings.account')}
          options={options}
          value={typedName}
          onChange={(name) => form.setFieldValue('name', name)}
        />
      )}
      <Button
        label={t('common:actions.save')}
        isLoading={isPending}
        onPress={() => form.handleSubmit()}
      />
    </>
  );
}
