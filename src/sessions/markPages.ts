import { keyNames } from '../storage/keyNames';
import { createListKey, type RecordKey } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { markSchema, type Mark } from './model';
import { compareMarks } from './rules';
import type { SessionRecord } from './SessionRecord';
import { appendToSummary, EMPTY_MARK_SUMMARY } from './summary';

// A session's pages hold its marks in time order. The functions that change them
// return the updated record, which the caller writes in the same transaction.

const MARKS_PER_PAGE = 50;

type MarkPage = readonly Mark[];

function getPageKey(
  record: SessionRecord,
  pageIndex: number,
): RecordKey<MarkPage> {
  return createListKey(
    keyNames.markPage(record.session.id, pageIndex),
    markSchema,
  );
}

function listPageKeys(
  record: SessionRecord,
  pageCount = record.pageCount,
): RecordKey<MarkPage>[] {
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    getPageKey(record, pageIndex),
  );
}

function isSamePage(first: MarkPage, second: MarkPage | undefined): boolean {
  return (
    first.length === second?.length &&
    first.every((mark, index) => mark === second[index])
  );
}

/** Reads the first `pageCount` pages, by default all. The marks can still name deleted tags. */
export async function readStoredMarks(
  reader: Reader,
  record: SessionRecord,
  pageCount?: number,
): Promise<Mark[]> {
  const pages = await reader.getValues(listPageKeys(record, pageCount));
  return pages.flat();
}

/** Replaces all marks with `sortedMarks`, and writes only the pages that differ. */
export async function replaceMarks(
  transaction: Transaction,
  record: SessionRecord,
  sortedMarks: readonly Mark[],
): Promise<SessionRecord> {
  const oldKeys = listPageKeys(record);
  const oldPages = await transaction.getValues(oldKeys);
  const pages = splitIntoChunks(sortedMarks, MARKS_PER_PAGE);
  pages.forEach((page, pageIndex) => {
    if (!isSamePage(page, oldPages[pageIndex])) {
      transaction.setValue(getPageKey(record, pageIndex), page);
    }
  });
  oldKeys.slice(pages.length).forEach(key => transaction.removeKey(key.name));
  return {
    ...record,
    pageCount: pages.length,
    summary: appendToSummary(EMPTY_MARK_SUMMARY, sortedMarks),
  };
}

/** Adds `sortedMarks`. When they follow the existing marks, only the last page is read. */
export async function insertMarks(
  transaction: Transaction,
  record: SessionRecord,
  sortedMarks: readonly Mark[],
): Promise<SessionRecord> {
  const firstOffsetMs = sortedMarks[0]?.offsetMs ?? Infinity;
  if (firstOffsetMs <= (record.summary.lastOffsetMs ?? -Infinity)) {
    const storedMarks = await readStoredMarks(transaction, record);
    return replaceMarks(
      transaction,
      record,
      storedMarks.concat(sortedMarks).sort(compareMarks),
    );
  }

  const lastPageIndex = Math.max(record.pageCount - 1, 0);
  const lastPage = await transaction.getValue(
    getPageKey(record, lastPageIndex),
  );
  const pages = splitIntoChunks(lastPage.concat(sortedMarks), MARKS_PER_PAGE);
  pages.forEach((page, index) =>
    transaction.setValue(getPageKey(record, lastPageIndex + index), page),
  );
  return {
    ...record,
    pageCount: lastPageIndex + pages.length,
    summary: appendToSummary(record.summary, sortedMarks),
  };
}

export function removeMarkPages(
  transaction: Transaction,
  record: SessionRecord,
): void {
  listPageKeys(record).forEach(key => transaction.removeKey(key.name));
}
