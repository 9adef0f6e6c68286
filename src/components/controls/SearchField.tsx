import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Icon, sizes } from '@/design-system';
import { useTranslation } from '@/i18n';

import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder and accessibility label. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('search.clear')}
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
      style={{ minHeight: sizes.touchTarget, paddingVertical: 8 }}
    />
  );
}
