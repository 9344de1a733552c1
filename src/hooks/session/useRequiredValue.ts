import {useState} from 'react';

/**
 * Narrows a value that the navigation gate guarantees. A closing sheet still
 * renders after a sign-out or club switch, and gets the value it mounted with.
 */
export function useRequiredValue<Value>(
  value: Value | null | undefined,
  name: string,
): Value {
  const [initialValue] = useState(value);
  const requiredValue = value ?? initialValue;
  if (requiredValue === null || requiredValue === undefined) {
    throw new Error(`A component that needs ${name} mounted without it`);
  }
  return requiredValue;
}
