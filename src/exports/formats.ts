import { i18n } from '../i18n';
import { CodedError } from '../utils/CodedError';
import { listVideoSpans, getOriginSpan } from './clipSource';
import type { ExportSource, UnavailableReason } from './ExportSource';
import { formatFcpxml } from './fcpxml';
import { createFileName } from './fileNames';
import { formatCsv, formatJson, formatTxt } from './listFormats';
import { formatSportscodeXml } from './sportscodeXml';
import { formatSrt } from './srt';
import { countCoveredMarks } from './timeline';
import {
  findChaptersUnavailableReason,
  formatYoutubeChapters,
} from './youtubeChapters';

interface ExportFormat {
  /** What time 0 is: the session start, the source's chosen origin, or each video's own start. */
  timeBase: 'session' | 'origin' | 'eachVideo';
  extension: string;
  mimeType: string;
  /** Distinguishes the file from another format with the same extension. */
  fileNameSuffix?: string;
  /** Checks the rules that only this format has. */
  findUnavailableReason?: (source: ExportSource) => UnavailableReason | null;
  formatText: (source: ExportSource) => string;
}

export const LIST_FORMAT_IDS = ['txt', 'csv', 'json'] as const;
export const EDITOR_FORMAT_IDS = [
  'youtubeChapters',
  'srt',
  'sportscodeXml',
  'fcpxml',
] as const;
export type ExportFormatId =
  (typeof LIST_FORMAT_IDS)[number] | (typeof EDITOR_FORMAT_IDS)[number];

export const EXPORT_FORMATS: Record<ExportFormatId, ExportFormat> = {
  txt: {
    timeBase: 'session',
    extension: 'txt',
    mimeType: 'text/plain',
    formatText: formatTxt,
  },
  csv: {
    timeBase: 'session',
    extension: 'csv',
    mimeType: 'text/csv',
    formatText: formatCsv,
  },
  json: {
    timeBase: 'session',
    extension: 'json',
    mimeType: 'application/json',
    formatText: formatJson,
  },
  youtubeChapters: {
    timeBase: 'origin',
    extension: 'txt',
    mimeType: 'text/plain',
    fileNameSuffix: i18n.t('exportSheet.file.chaptersSuffix'),
    findUnavailableReason: findChaptersUnavailableReason,
    formatText: formatYoutubeChapters,
  },
  srt: {
    timeBase: 'origin',
    extension: 'srt',
    mimeType: 'application/x-subrip',
    formatText: formatSrt,
  },
  sportscodeXml: {
    timeBase: 'origin',
    extension: 'xml',
    mimeType: 'application/xml',
    formatText: formatSportscodeXml,
  },
  fcpxml: {
    timeBase: 'eachVideo',
    extension: 'fcpxml',
    mimeType: 'application/xml',
    formatText: formatFcpxml,
  },
};

interface FormatStatus {
  unavailableReason: UnavailableReason | null;
  /** Marks that the file leaves out, because they fall outside its videos. */
  omittedMarkCount: number;
}

export interface ExportFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export function getFormatStatus(
  formatId: ExportFormatId,
  source: ExportSource,
): FormatStatus {
  const { timeBase, findUnavailableReason } = EXPORT_FORMATS[formatId];
  if (timeBase === 'session') {
    return { unavailableReason: null, omittedMarkCount: 0 };
  }
  const spans =
    timeBase === 'origin' ? [getOriginSpan(source)] : listVideoSpans(source);
  const markCount = countCoveredMarks(source, spans);
  const omittedMarkCount = source.marks.length - markCount;
  if (spans.length === 0) {
    return { unavailableReason: 'noAlignedVideo', omittedMarkCount };
  }
  if (markCount === 0) {
    return { unavailableReason: 'noCoveredMarks', omittedMarkCount };
  }
  return {
    unavailableReason: findUnavailableReason?.(source) ?? null,
    omittedMarkCount,
  };
}

/** Throws a CodedError with the UnavailableReason when `source` cannot be written in the format. */
export function createExportFile(
  formatId: ExportFormatId,
  source: ExportSource,
): ExportFile {
  const { unavailableReason } = getFormatStatus(formatId, source);
  if (unavailableReason !== null) {
    throw new CodedError(
      unavailableReason,
      `formatId ${formatId} is unavailable for sessionId ${source.session.id}: ${unavailableReason}`,
    );
  }
  const format = EXPORT_FORMATS[formatId];
  // The video's name tells apart the files of a session that has several videos.
  const videoName =
    format.timeBase === 'origin'
      ? source.originVideo?.fileName.replace(/\.\w+$/, '')
      : undefined;
  const nameParts = [source.session.name, videoName, format.fileNameSuffix];
  return {
    fileName: createFileName(
      nameParts.filter(part => part !== undefined),
      format.extension,
    ),
    mimeType: format.mimeType,
    text: format.formatText(source),
  };
}
