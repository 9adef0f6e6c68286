import { use, type Context } from 'react';

/** Returns the value of a context that UiProvider supplies. */
export function useUiContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This component requires a UiProvider ancestor');
  return value;
}
