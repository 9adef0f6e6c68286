import { useSelector } from '@tanstack/react-form';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormScreen, RECORD_APPEARANCE, useAppForm } from '@/components';
import type { RecordFormProps } from '@/features/records';
import type { MemoryEntry } from '@/generated/api';
import { zMemoryEntry, zMemoryKind } from '@/generated/api/zod.gen';
import { useTranslation } from '@/i18n';

const ICON_BY_KIND = { person: User, thing: RECORD_APPEARANCE.memoryEntry.icon };

const memoryFormSchema = z.object({
  kind: zMemoryKind,
  name: z.string().trim().pipe(zMemoryEntry.shape.name),
  facts: z.string().trim().pipe(zMemoryEntry.shape.facts),
});

export function MemoryForm({
  record,
  isNew,
  onSubmit,
  onDelete,
}: RecordFormProps<MemoryEntry>): ReactElement {
  const { t } = useTranslation('memory');
  const form = useAppForm({
    defaultValues: { kind: record.kind, name: record.name, facts: record.facts },
    validators: { onChange: memoryFormSchema },
    onSubmit: ({ value }) => onSubmit({ ...record, ...memoryFormSchema.parse(value) }),
  });
  const kind = useSelector(form.store, (state) => state.values.kind);
  const kindOptions = zMemoryKind.options.map((value) => ({
    value,
    label: t(`${value}.label`),
    icon: ICON_BY_KIND[value],
  }));

  return (
    <FormScreen form={form} title={t(isNew ? 'form.new' : 'form.edit')} onDelete={onDelete}>
      <form.AppField name="kind">
        {(field) => <field.ChipsField label={t('form.kind')} options={kindOptions} />}
      </form.AppField>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('form.name')}
            placeholder={t(`${kind}.namePlaceholder`)}
            autoCapitalize={kind === 'person' ? 'words' : 'sentences'}
            autoFocus={record.name === ''}
          />
        )}
      </form.AppField>
      <form.AppField name="facts">
        {(field) => (
          <field.MultilineField
            label={t('form.facts')}
            placeholder={t(`${kind}.factsPlaceholder`)}
            hint={t(`${kind}.factsHint`)}
            isOptional
          />
        )}
      </form.AppField>
    </FormScreen>
  );
}
