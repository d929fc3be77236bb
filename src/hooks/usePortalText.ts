import { useState } from 'react';

/**
 * Returns the text for a controlled input inside a portal, and the function that records typing.
 * A portal passes `value` on late, and showing an outdated one would move the cursor and drop
 * characters. So typed text shows at once, and only a `value` that was not typed replaces it.
 */
export function usePortalText(
  value: string,
): [text: string, recordTypedText: (text: string) => void] {
  const [previousValue, setPreviousValue] = useState(value);
  // Typed texts that `value` has not reached yet, oldest first.
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  if (value !== previousValue) {
    const valueIndex = pendingTexts.lastIndexOf(value);
    setPreviousValue(value);
    setPendingTexts(valueIndex < 0 ? [] : pendingTexts.slice(valueIndex + 1));
  }
  return [
    pendingTexts.at(-1) ?? value,
    text => setPendingTexts(texts => [...texts, text]),
  ];
}
