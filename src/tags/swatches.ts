/** The colors that the tag editor offers. */
export const TAG_SWATCHES = {
  green: '#7FD18B',
  blue: '#6FB3F2',
  yellow: '#F2CE6B',
  purple: '#C79BF0',
  red: '#F27E8A',
  teal: '#5FD4CB',
  orange: '#F5A56B',
  pink: '#F29BD4',
  lime: '#BCD65F',
  indigo: '#8E96F5',
  brown: '#BF9678',
  silver: '#B9C4D4',
} as const;
