import { useState } from 'react';
import type { Mark } from '../../sessions/model';

/** Returns a mark's id when the latest change added that one mark. `marks` is undefined until all are read. */
export function useAddedMarkId(marks: Mark[] | undefined): string | undefined {
  const [previousMarks, setPreviousMarks] = useState(marks);
  const [addedMarkId, setAddedMarkId] = useState<string>();
  if (marks !== previousMarks) {
    setPreviousMarks(marks);
    setAddedMarkId(
      previousMarks && marks?.length === previousMarks.length + 1
        ? marks.find(({ id }, index) => id !== previousMarks[index]?.id)?.id
        : undefined,
    );
  }
  return addedMarkId;
}
