import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Evidence } from '../../src/videos/startTime/Evidence';
import type { StartTimeContext } from '../../src/videos/startTime/resolveStartTime';

/** The tags in which a file holds the values that a case reports under a generic name. */
const TAG_KEY_BY_CASE_KEY: Record<string, string> = {
  firmware: 'FIRM',
  make: '©mak',
  model: '©mod',
};

const timeSchema = z.string().transform(Date.parse);

// Parsing drops every other field of a case, its expected values included.
const caseSchema = z.object({
  id: z.string(),
  fileName: z.string().nullish(),
  majorBrand: z.string().nullish(),
  movieHeaderCreationTime: timeSchema.nullish(),
  durationMs: z.number().nullish(),
  metadata: z.looseObject({
    compatible_brands: z.string().nullish(),
    handlerNames: z.array(z.string()).nullish(),
    udtaBoxes: z.array(z.string()).nullish(),
    frameRate: z.coerce.string().nullish(),
    'tkhd.creation_time': timeSchema.nullish(),
    'exif.DateTimeOriginal': z.string().nullish(),
    'gpmf.firstGPSU': timeSchema.nullish(),
    'gpmf.GPSF': z.array(z.number()).nullish(),
  }),
  session: z.object({
    startedAt: timeSchema,
    endedAt: timeSchema,
    utcOffsetMinutes: z.number(),
  }),
});
type Case = z.infer<typeof caseSchema>;

export interface ResolverInput {
  id: string;
  evidence: Evidence;
  context: StartTimeContext;
}

function collectTags({ metadata }: Case): Evidence['tags'] {
  const tags = Object.fromEntries(
    (metadata.udtaBoxes ?? []).map(type => [type, '']),
  );
  for (const [key, value] of Object.entries(metadata)) {
    if (typeof value === 'string' || typeof value === 'number') {
      tags[TAG_KEY_BY_CASE_KEY[key] ?? key.replace(/^udta\./, '')] =
        String(value);
    }
  }
  return tags;
}

function parseFraction(fraction: string): number {
  const [numerator, denominator = 1] = fraction.split('/');
  return Number(numerator) / Number(denominator);
}

function createEvidence(videoCase: Case): Evidence {
  const { metadata } = videoCase;
  const brands = `${videoCase.majorBrand?.padEnd(4) ?? ''}${metadata.compatible_brands ?? ''}`;
  const gpsTimeMs = metadata['gpmf.firstGPSU'];
  const hasFix = (metadata['gpmf.GPSF'] ?? []).some(fix => fix > 0);
  return {
    fileName: videoCase.fileName ?? '',
    pickerTimestamp: null,
    brands: brands.match(/.{4}/g) ?? [],
    handlerNames: metadata.handlerNames ?? [],
    tags: collectTags(videoCase),
    headerTimeMs: videoCase.movieHeaderCreationTime ?? null,
    trackTimeMs: metadata['tkhd.creation_time'] ?? null,
    durationMs: videoCase.durationMs ?? null,
    frameRate: metadata.frameRate ? parseFraction(metadata.frameRate) : null,
    exifDate: metadata['exif.DateTimeOriginal'] ?? null,
    gpsReadings: gpsTimeMs
      ? [{ utcTimeMs: gpsTimeMs, sampleTimeMs: 0, hasFix }]
      : [],
  };
}

/** Reads a JSON array of metadata reports, each with the session in which it was recorded. */
export async function readCases(path: string): Promise<ResolverInput[]> {
  const cases = z
    .array(caseSchema)
    .parse(JSON.parse(await readFile(path, 'utf8')));
  return cases.map(videoCase => {
    const { startedAt, endedAt, utcOffsetMinutes } = videoCase.session;
    return {
      id: videoCase.id,
      evidence: createEvidence(videoCase),
      context: {
        sessionRange: { startMs: startedAt, endMs: endedAt },
        utcOffsetMinutes,
      },
    };
  });
}
