import { getModel, getTag, type Evidence } from './Evidence';
import { parseLocalFileName, parsePixelFileName } from './parseTimes';

export type CameraFamily =
  | 'goPro'
  | 'utcCamera'
  | 'reencoded'
  | 'android'
  | 'fujifilm'
  | 'exifCamera'
  | 'apple'
  | 'probablyAndroid'
  | 'unknown';

/** Patterns that identify a family. One match is enough. */
interface Signature {
  family: CameraFamily;
  tagKey?: RegExp;
  brand?: RegExp;
  handlerName?: RegExp;
  /** Tested against the make, the model and the encoder. */
  product?: RegExp;
  fileName?: RegExp;
}

// The order matters: DJI drones encode with Lavf, ffmpeg can copy a phone's keys,
// and Android phones and dedicated cameras can carry Apple's keys.
const SIGNATURES: Signature[] = [
  {
    family: 'goPro',
    tagKey: /^FIRM$/,
    handlerName: /GoPro/,
    product: /GoPro|HERO\d/i,
    fileName: /^(G[HXSP]\d{6}|GOPR\d{4})\./i,
  },
  {
    family: 'utcCamera',
    tagKey: /^(PANA|com\.panasonic\..*)$/,
    brand: /XAVC|pana/,
    handlerName: /DJI/,
    product: /DJI|Panasonic/i,
    fileName: /^DJI_/,
  },
  {
    family: 'reencoded',
    handlerName: /produced by Google/,
    product: /Lavf|HandBrake/,
  },
  {
    family: 'android',
    tagKey: /^(smta|com\.(android|samsung|oplus|xiaomi)\..*)$/,
  },
  { family: 'fujifilm', tagKey: /^MVTG$/, product: /FUJIFILM/i },
  {
    family: 'exifCamera',
    tagKey: /^(CNCV|CNTH|NCDT|OLYM)$/,
    brand: /CAEP|niko/,
    product: /Canon|Nikon|Olympus|OM Digital/i,
  },
  {
    family: 'apple',
    tagKey: /^com\.apple\.quicktime\./,
    handlerName: /Core Media/,
    product: /Apple|iPhone|iPad/,
  },
  { family: 'probablyAndroid', handlerName: /^VideoHandle$/ },
];

function matchesSignature(evidence: Evidence, signature: Signature): boolean {
  const products = [
    getTag(evidence, 'com.apple.quicktime.make', '©mak'),
    getModel(evidence),
    getTag(evidence, '©too', '©swr', 'encoder'),
  ];
  const checks: [RegExp | undefined, string[]][] = [
    [signature.tagKey, Object.keys(evidence.tags)],
    [signature.brand, evidence.brands],
    [signature.handlerName, evidence.handlerNames],
    [signature.product, products],
    [signature.fileName, [evidence.fileName]],
  ];
  return checks.some(([pattern, texts]) =>
    texts.some(text => pattern?.test(text)),
  );
}

export function detectCameraFamily(evidence: Evidence): CameraFamily {
  const signature = SIGNATURES.find(candidate =>
    matchesSignature(evidence, candidate),
  );
  const nameTimeMs =
    parsePixelFileName(evidence.fileName) ??
    parseLocalFileName(evidence.fileName);
  return (
    signature?.family ?? (nameTimeMs === null ? 'unknown' : 'probablyAndroid')
  );
}

/** HERO11 and later write `mvhd` as UTC. Their firmware versions start at H22. */
export function isUtcGoPro(evidence: Evidence): boolean {
  return (
    /^H(2[2-9]|[3-9]\d)\./.test(getTag(evidence, 'FIRM')) ||
    /HERO ?(1[1-9]|[2-9]\d)/i.test(getModel(evidence))
  );
}

/** Returns a value that is equal for the files of one camera, as far as they tell. */
export function createCameraId(evidence: Evidence): string {
  return [
    detectCameraFamily(evidence),
    getModel(evidence),
    // A hash of a GoPro's serial number.
    getTag(evidence, 'CAME'),
    evidence.brands.join(),
    evidence.handlerNames[0],
  ].join('|');
}
