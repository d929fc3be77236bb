import { useCallback, useState } from 'react';

/**
 * Lets a control show an edit before the screen has recomputed what depends on it.
 * Returns `value`, or the one passed to `showValue` for as long as `record` keeps its identity.
 */
export function useOptimisticValue<Value>(
  record: object,
  value: Value,
): [Value, showValue: (value: Value) => void] {
  const [shown, setShown] = useState<{ record: object; value: Value }>();
  const showValue = useCallback(
    (nextValue: Value) => setShown({ record, value: nextValue }),
    [record],
  );
  return [shown?.record === record ? shown.value : value, showValue];
}
