/** Returns the ISO 8601 form in UTC that records store. */
export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
