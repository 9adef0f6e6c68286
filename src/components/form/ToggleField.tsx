import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Column } from '@/design-system';

import { Toggle } from '../controls/Toggle';
import { Card } from '../display/Card';
import { ListRow } from '../lists/ListRow';
import { useFieldBinding } from './fieldBinding';
import { FieldError, type FieldProps } from './FieldFrame';

export function ToggleField({
  label,
  hint,
  icon,
}: Omit<FieldProps, 'isOptional'> & { icon?: LucideIcon }): ReactElement {
  const { value, setValue, error } = useFieldBinding<boolean>();
  return (
    <Column gap={8}>
      <Card padding={0} radius="control">
        <ListRow
          title={label}
          subtitle={hint}
          icon={icon}
          trailingControl={<Toggle label={label} isChecked={value} onChange={setValue} />}
        />
      </Card>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}
