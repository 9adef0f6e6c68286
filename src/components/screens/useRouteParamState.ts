import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';

/**
 * Component state that the route parameter `name` overrides until the next update. Storing each
 * update in the route would render the whole navigator again.
 */
export function useRouteParamState<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): [value: Value, setValue: (value: Value) => void] {
  const paramValue = schema.safeParse(useLocalSearchParams()[name]).data;
  const [stateValue, setStateValue] = useState<Value>();

  function setValue(value: Value): void {
    setStateValue(value);
    if (paramValue !== undefined) router.setParams({ [name]: undefined });
  }

  return [paramValue ?? stateValue ?? defaultValue, setValue];
}
