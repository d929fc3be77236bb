import Papa from 'papaparse';
import { formatOffset } from '../utils/formatOffset';
import { joinMarksWithTags, type ExportSource } from './ExportSource';
import { convertToSingleLine } from './text';

const CSV_HEADER = ['session', 'timestamp', 'offset', 'tag', 'note'];

// Papa Parse's own pattern, `escapeFormulae: true`, does not match text with a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

export function formatTxt(source: ExportSource): string {
  return joinMarksWithTags(source)
    .map(({ mark, tag }) => {
      const line = `${formatOffset(mark.offsetMs)} ${tag?.name ?? ''} ${mark.note}`;
      return `${convertToSingleLine(line)}\n`;
    })
    .join('');
}

export function formatCsv(source: ExportSource): string {
  const rows = joinMarksWithTags(source).map(({ mark, tag }) => [
    source.session.name,
    mark.timestamp,
    // A number is exempt from formula escaping, so a negative offset stays numeric.
    mark.offsetMs / 1000,
    tag?.name ?? '',
    mark.note,
  ]);
  const csv = Papa.unparse([CSV_HEADER, ...rows], {
    escapeFormulae: FORMULA_PREFIX,
  });
  // Excel decodes a file without a byte order mark in the system's legacy encoding.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

/** One mark per line: smaller than indented JSON, and still readable. */
export function formatJson(source: ExportSource): string {
  const markTexts = joinMarksWithTags(source).map(({ mark, tag }, index) => {
    const json = JSON.stringify({
      ...mark,
      // The file holds no videos for this id to refer to.
      videoRefId: undefined,
      tagName: tag?.name ?? null,
      tagColorHex: tag?.colorHex ?? null,
    });
    return index === 0 ? json : `,\n${json}`;
  });
  const header = `{"session":${JSON.stringify(source.session)},\n"marks":[\n`;
  // One join copies the text once. A template around a join would copy it twice.
  return [header, ...markTexts, '\n]}\n'].join('');
}
