import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createPhoneSession } from '../../src/operations/sessionOperations';
import type { Services } from '../../src/services/Services';
import type { NewMark } from '../../src/sessions/model';
import { addSession } from '../../src/sessions/writes';
import { listTags, seedStarterTags } from '../../src/tags/store';
import { formatTimestamp } from '../../src/utils/formatTimestamp';
import { SAMPLE_DURATION_SEC, SAMPLE_EVENTS } from '../sampleMatch/timeline';

interface SampleMark {
  timeSec: number;
  tagName: string;
  note: string;
}

interface SampleSession {
  name: string;
  ageHours: number;
  durationMinutes: number;
  marks: SampleMark[];
}

const sportTagNames = [
  'Goal',
  'Skill',
  'Save',
  'Highlight',
  'Mistake',
  'Untagged',
  'Skill',
];
const sportNotes = ['', 'Good first touch', '', '', 'Watch the back foot', ''];
const lectureNotes = [
  'Ground reaction force',
  'Will be in the exam',
  '',
  'Lever arms at the knee',
];

/** Spreads marks unevenly, and the same way on every run. */
function createMarks(
  markCount: number,
  durationMinutes: number,
  tagNames = sportTagNames,
  notes = sportNotes,
): SampleMark[] {
  const intervalSec = (durationMinutes * 60) / markCount;
  return Array.from({ length: markCount }, (_, markIndex) => ({
    timeSec:
      intervalSec *
      (markIndex + 0.5 + 0.4 * Math.sin(markIndex * 2.4 + markCount)),
    tagName: tagNames[markIndex % tagNames.length] ?? '',
    note: notes[markIndex % notes.length] ?? '',
  }));
}

const sampleSessions: SampleSession[] = [
  {
    name: 'Sunday five-a-side',
    ageHours: 1,
    durationMinutes: SAMPLE_DURATION_SEC / 60,
    marks: SAMPLE_EVENTS,
  },
  {
    name: 'Cup final, second half',
    ageHours: 26,
    durationMinutes: 26,
    marks: createMarks(8, 26),
  },
  {
    name: 'Cup final, first half',
    ageHours: 26.6,
    durationMinutes: 25,
    marks: createMarks(6, 25),
  },
  {
    name: 'Serve practice',
    ageHours: 64,
    durationMinutes: 80,
    marks: createMarks(300, 80),
  },
  {
    name: 'Biomechanics lecture',
    ageHours: 121,
    durationMinutes: 91,
    marks: createMarks(9, 91, ['Key point'], lectureNotes),
  },
  {
    name: 'Skate park',
    ageHours: 500,
    durationMinutes: 48,
    marks: createMarks(17, 48),
  },
  { name: 'Warm-up', ageHours: 1100, durationMinutes: 12, marks: [] },
];

/** Adds the sample sessions. The first has the marks of the sample match. */
export function loadSampleData(services: Services): Promise<void> {
  const { clock, database, idGenerator } = services;
  const nowMs = clock.getTimeMs() - (clock.getTimeMs() % millisecondsInMinute);
  return database.write(async transaction => {
    // The app may not have finished its own startup yet.
    await seedStarterTags(transaction);
    const tags = await listTags(transaction);
    for (const { name, ageHours, durationMinutes, marks } of sampleSessions) {
      const startMs = nowMs - Math.round(ageHours * millisecondsInHour);
      const session = createPhoneSession(
        services,
        startMs,
        startMs + durationMinutes * millisecondsInMinute,
      );
      const newMarks = marks.map(({ timeSec, tagName, note }): NewMark => ({
        id: idGenerator.createId(),
        timestamp: formatTimestamp(startMs + Math.round(timeSec * 1000)),
        tagId: tags.find(tag => tag.name === tagName)?.id ?? null,
        note,
        origin: 'watch',
      }));
      await addSession(
        transaction,
        { ...session, name, source: 'watch' },
        newMarks,
      );
    }
  });
}
