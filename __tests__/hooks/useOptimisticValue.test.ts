import { act, renderHook } from '@testing-library/react-native';
import { useOptimisticValue } from '../../src/hooks/useOptimisticValue';

function renderOptimisticCount(initialProps: { count: number }) {
  return renderHook(
    (record: { count: number }) => useOptimisticValue(record, record.count),
    { initialProps },
  );
}

it('returns the shown value while the record is unchanged', async () => {
  const record = { count: 1 };
  const { result, rerender } = await renderOptimisticCount(record);
  await act(() => result.current[1](2));
  await rerender(record);
  expect(result.current[0]).toBe(2);
});

it('returns the value of a record that replaces the edited one', async () => {
  const { result, rerender } = await renderOptimisticCount({ count: 1 });
  await act(() => result.current[1](2));
  await rerender({ count: 1 });
  expect(result.current[0]).toBe(1);
});
