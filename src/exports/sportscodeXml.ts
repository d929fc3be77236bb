import { colord } from 'colord';
import { i18n } from '../i18n';
import type { Tag } from '../tags/model';
import { darkColors } from '../theme/colors';
import type { ExportSource } from './ExportSource';
import { convertToSingleLine, replaceAngleBrackets } from './text';
import { createTimeline } from './timeline';
import { formatXml } from './xml';

/** Scales a color channel from 0..255 to 0..65535. */
const CHANNEL_SCALE = 257;

// Sportscode does not decode XML entities, and other parsers reject the raw characters.
// Fullwidth forms read the same in both.
function replaceMarkup(text: string): string {
  return replaceAngleBrackets(text).replace(/&/g, '＆');
}

function formatCode(tag: Tag | undefined): string {
  return replaceMarkup(
    tag ? convertToSingleLine(tag.name) : i18n.t('common.untagged'),
  );
}

export function formatSportscodeXml(source: ExportSource): string {
  const { marks } = createTimeline(source);
  const usedTags = new Set(marks.map(mark => mark.tag));
  const sortedTags = [...source.tags].sort((a, b) => a.order - b.order);
  const codesByTag = new Map(
    [...sortedTags, undefined]
      .filter(tag => usedTags.has(tag))
      .map(tag => [tag, formatCode(tag)]),
  );

  const instances = marks.map(({ inMs, outMs, tag, note }, index) => ({
    ID: index + 1,
    start: (inMs / 1000).toFixed(3),
    end: (outMs / 1000).toFixed(3),
    code: codesByTag.get(tag),
    free_text: note === '' ? undefined : replaceMarkup(note),
  }));
  const rows = [...codesByTag].map(([tag, code], index) => {
    const { r, g, b } = colord(tag?.colorHex ?? darkColors.untagged).toRgb();
    return {
      sort_order: index + 1,
      code,
      R: r * CHANNEL_SCALE,
      G: g * CHANNEL_SCALE,
      B: b * CHANNEL_SCALE,
    };
  });

  const file = {
    SORT_INFO: { sort_type: 'sort order' },
    ALL_INSTANCES: { instance: instances },
    ROWS: { row: rows },
  };
  // Without entity processing, quotes and apostrophes stay as they are.
  return formatXml({ file }, { processEntities: false });
}
