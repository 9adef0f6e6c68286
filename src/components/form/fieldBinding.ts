import { createFormHookContexts, useSelector } from '@tanstack/react-form';

import { useTranslation } from '@/i18n';

import { describeError } from './describeError';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

export { fieldContext, formContext };

interface FieldBinding<Value> {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
}

/** Binds a field component to its form. Errors appear only after the first submit attempt. */
export function useFieldBinding<Value>(): FieldBinding<Value> {
  const { t } = useTranslation();
  const field = useFieldContext<Value>();
  const value = useSelector(field.store, (state) => state.value);
  const firstError = useSelector(field.store, (state) => state.meta.errors[0]);
  const wasSubmitted = useSelector(field.form.store, (state) => state.submissionAttempts > 0);
  return {
    value,
    setValue: (newValue) => field.handleChange(newValue),
    error: wasSubmitted && firstError ? describeError(firstError, value, t) : undefined,
  };
}
