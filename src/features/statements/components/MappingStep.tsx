import { useState, type ReactElement } from 'react';

import { Badge, Banner, Button, ListRow, OptionSheet, RowGroup } from '@/components';
import { Text } from '@/design-system';
import type { StatementColumn } from '@/generated/api';
import { useTranslation } from '@/i18n';

import {
  assignColumnRole,
  COLUMN_ROLES,
  findMissingRole,
  getColumnRole,
  type ColumnRole,
} from '../columnMapping';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { StepHeading } from './StepHeading';

export function MappingStep({
  viewModel,
  onPickFile,
}: PreviewProps & { onPickFile: () => void }): ReactElement {
  const { t } = useTranslation('statements');
  const { preview, changeOptions } = viewModel;
  const [mapping, setMapping] = useState(preview.mapping);
  const missingRole = findMissingRole(mapping);
  return (
    <PreviewFrame
      viewModel={viewModel}
      notice={missingRole && <Banner message={t(`mapping.missing.${missingRole}`)} />}
      action={{
        label: t('mapping.apply'),
        disabled: missingRole !== null,
        onPress: () => changeOptions({ mapping }),
      }}
    >
      <StepHeading title={t('mapping.title')} message={t('mapping.message')} />
      <RowGroup>
        {preview.columns.map(({ header, samples }, index) => (
          <ColumnRow
            key={index}
            header={header || t('mapping.column', { number: index + 1 })}
            samples={samples}
            role={getColumnRole(mapping, index)}
            onRoleChange={(role) => setMapping(assignColumnRole(mapping, index, role))}
          />
        ))}
      </RowGroup>
      {preview.question && (
        <Button variant="ghost" label={t('choose.another')} onPress={onPickFile} />
      )}
    </PreviewFrame>
  );
}

interface ColumnRowProps extends StatementColumn {
  role: ColumnRole;
  onRoleChange: (role: ColumnRole) => void;
}

function ColumnRow({ header, samples, role, onRoleChange }: ColumnRowProps): ReactElement {
  const { t } = useTranslation('statements');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={header}
        subtitle={
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {samples.join(' · ')}
          </Text>
        }
        value={
          <Badge
            label={t(`mapping.roles.${role}`)}
            tone={role === 'ignored' ? 'neutral' : 'accent'}
          />
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={header}
        options={COLUMN_ROLES.map((value) => ({ value, label: t(`mapping.roles.${value}`) }))}
        value={role}
        onChange={onRoleChange}
      />
    </>
  );
}
