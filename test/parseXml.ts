import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';

/** Throws on any warning or error, which xmldom otherwise repairs. */
export function parseXml(text: string): Document {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
}
