/** Returns the `code` of a native module's rejection if it is one of `codes`. */
export function getRejectionCode<Code extends string>(
  error: unknown,
  codes: readonly Code[],
): Code | undefined {
  return codes.find(
    code => error instanceof Object && 'code' in error && error.code === code,
  );
}
