import { useState } from 'react';

/**
 * One form field under a shared text rule, such as `readUsername`.
 * Spread `input` on an Input. `check()` gives the clean value, or shows the fault and gives undefined.
 */
export function useField(read, initial = '') {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState(null);

  function onChangeText(typed) {
    setValue(typed);
    setError(null);
  }

  function check() {
    const result = read(value);
    setError(result.error ?? null);
    return result.value;
  }

  return { value, check, setError, input: { value, error, onChangeText } };
}
