import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/design-system';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** The props of a control that selects one of `options`. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** The props of a control with two states. `label` is its accessibility label. */
export interface CheckableProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export interface Action {
  label: string;
  onPress: () => void;
}
