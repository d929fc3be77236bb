import { useShowWriteError } from './useShowWriteError';

/** Wraps `write` so that a failure shows the write error, whose Retry repeats it with the same input. */
export function useRetryableWrite<Input>(
  write: (input: Input) => Promise<unknown>,
): (input: Input) => void {
  const showWriteError = useShowWriteError();
  return function runWrite(input) {
    write(input).catch(() => showWriteError(() => runWrite(input)));
  };
}
