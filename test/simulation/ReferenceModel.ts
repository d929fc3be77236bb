import type { Mark } from '../../src/sessions/model';

interface ConfirmedMark {
  watchSessionId: string;
  /** The user's note and whether they deleted the mark. */
  note: string;
  isDeleted: boolean;
  /** Deletions, not undone, that came after the tap and before the mark was visible. */
  deletionCount: number;
}

/** The expected state of each watch mark, computed independently of the app's storage. */
export class ReferenceModel {
  private readonly markById = new Map<string, ConfirmedMark>();
  private readonly sourceIdsByMergedId = new Map<string, string[]>();

  addConfirmedMark(markId: string, watchSessionId: string): void {
    if (!this.markById.has(markId)) {
      this.markById.set(markId, {
        watchSessionId,
        note: '',
        isDeleted: false,
        deletionCount: 0,
      });
    }
  }

  addMerge(mergedId: string, sourceIds: string[]): void {
    this.sourceIdsByMergedId.set(mergedId, sourceIds);
  }

  updateMark(
    markId: string,
    changes: Partial<Pick<ConfirmedMark, 'note' | 'isDeleted'>>,
  ): void {
    Object.assign(this.markById.get(markId) ?? {}, changes);
  }

  /**
   * Records the deletion of a session, and returns the function that undoes it. Marks that were
   * tapped for the session but are visible nowhere yet may be discarded on arrival.
   */
  addSessionDeletion(sessionId: string, visibleMarks: Mark[]): () => void {
    const visibleIds = new Set(visibleMarks.map(mark => mark.id));
    const deletedIds = visibleMarks
      .filter(mark => mark.sessionId === sessionId)
      .map(mark => mark.id);
    const watchSessionIds = this.listWatchSessionIds(sessionId);
    const pendingMarks = [...this.markById]
      .filter(
        ([id, mark]) =>
          !visibleIds.has(id) && watchSessionIds.includes(mark.watchSessionId),
      )
      .map(([, mark]) => mark);
    const setDeleted = (isDeleted: boolean): void => {
      deletedIds.forEach(id => this.updateMark(id, { isDeleted }));
      pendingMarks.forEach(mark => (mark.deletionCount += isDeleted ? 1 : -1));
    };
    setDeleted(true);
    return () => setDeleted(false);
  }

  /** A mark that is visible nowhere yet may be kept, when a clock lag could explain its tap time. */
  addDeletionOfAllData(visibleMarks: Mark[]): void {
    this.markById.forEach(mark => (mark.deletionCount += 1));
    visibleMarks.forEach(({ id }) => this.updateMark(id, { isDeleted: true }));
  }

  /** Describes each way in which `storedMarks` differ from the expected state. */
  findViolations(storedMarks: Mark[]): string[] {
    return [...this.markById].flatMap(([id, expected]) => {
      const copies = storedMarks.filter(mark => mark.id === id);
      const maxCount = expected.isDeleted ? 0 : 1;
      const minCount = expected.deletionCount > 0 ? 0 : maxCount;
      if (copies.length < minCount || copies.length > maxCount) {
        return [`${id} is stored ${copies.length} times, expected ${maxCount}`];
      }
      return copies.some(mark => mark.note !== expected.note)
        ? [`${id} lost its note`]
        : [];
    });
  }

  /** The watch sessions whose marks a session can hold, through continuations and merges. */
  private listWatchSessionIds(sessionId: string): string[] {
    const baseId = sessionId.replace(/\++$/, '');
    const sourceIds = this.sourceIdsByMergedId.get(baseId);
    return sourceIds?.flatMap(id => this.listWatchSessionIds(id)) ?? [baseId];
  }
}
