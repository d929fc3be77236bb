// Control characters, unpaired surrogates and two noncharacters. XML 1.0 forbids most of them,
// even as character references.
const NON_TEXT_CHARACTERS = /[\p{Cc}\uD800-\uDFFF\uFFFE\uFFFF]/gu;

/** Replaces each run of line breaks, other whitespace and non-text characters with one space. */
export function convertToSingleLine(text: string): string {
  return text.replace(NON_TEXT_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
}

/** Substitutes the fullwidth forms, for readers that reject or interpret `<` and `>`. */
export function replaceAngleBrackets(text: string): string {
  return text.replace(/</g, '＜').replace(/>/g, '＞');
}
