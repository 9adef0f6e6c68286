import { useSelector } from '@tanstack/react-form';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Chip, FormScreen, useAppForm } from '@/components';
import { Column, Row } from '@/design-system';
import type { RecordFormProps } from '@/features/records';
import type { Receivable } from '@/generated/api';
import { zReceivable } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';
import { useRecords } from '@/services';

import { amountSchema, titleSchema, toAmountValue } from './fieldSchemas';

const MAX_SUGGESTION_COUNT = 4;

const schema = zReceivable.pick({ dueDate: true }).extend({
  personName: titleSchema,
  amountMinor: amountSchema,
  purpose: z.string().trim().pipe(zReceivable.shape.purpose),
});

export function ReceivableForm({
  record,
  isNew,
  onSubmit,
  onDelete,
}: RecordFormProps<Receivable>): ReactElement {
  const { t } = useTranslation('money');
  const people = useRecords('memoryEntry').filter(({ kind }) => kind === 'person');
  const receivables = useRecords('receivable');

  function findPersonId(personName: string): string | null {
    if (record.personId && personName === record.personName) return record.personId;
    return people.find(({ name }) => name.toLowerCase() === personName.toLowerCase())?.id ?? null;
  }

  const form = useAppForm({
    defaultValues: {
      personName: record.personName,
      amountMinor: toAmountValue(record.amountMinor),
      purpose: record.purpose,
      dueDate: record.dueDate,
    },
    validators: { onChange: schema },
    onSubmit: ({ value }) => {
      const fields = schema.parse(value);
      onSubmit({ ...record, ...fields, personId: findPersonId(fields.personName) });
    },
  });
  const typedName = useSelector(form.store, (state) => state.values.personName.trim());
  const knownNames = new Set([
    ...people.map(({ name }) => name),
    ...receivables.map(({ personName }) => personName),
  ]);
  const suggestedNames = [...knownNames]
    .filter((name) => name !== typedName && name.toLowerCase().includes(typedName.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
  const personHint = findPersonId(typedName) ? t('receivables.linkedHint') : undefined;

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'receivables.new' : 'receivables.edit')}
      onDelete={onDelete}
    >
      <Column gap={4}>
        <form.AppField name="personName">
          {(field) => (
            <field.TextField
              label={t('receivables.person')}
              placeholder={t('receivables.personPlaceholder')}
              hint={personHint}
              autoCapitalize="words"
              autoFocus={!record.personName}
            />
          )}
        </form.AppField>
        <Row wrap style={{ rowGap: 0 }}>
          {suggestedNames.map((name) => (
            <Chip
              key={name}
              label={name}
              icon={UserRound}
              onPress={() => form.setFieldValue('personName', name)}
            />
          ))}
        </Row>
      </Column>
      <form.AppField name="amountMinor">
        {(field) => <field.AmountField label={t('fields.amount')} />}
      </form.AppField>
      <form.AppField name="purpose">
        {(field) => (
          <field.TextField
            label={t('receivables.purpose')}
            placeholder={t('receivables.purposePlaceholder')}
            isOptional
          />
        )}
      </form.AppField>
      <form.AppField name="dueDate">
        {(field) => <field.DateField label={t('receivables.dueDate')} isOptional />}
      </form.AppField>
    </FormScreen>
  );
}
