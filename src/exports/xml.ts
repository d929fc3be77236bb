import XmlBuilder, { type XmlBuilderOptions } from 'fast-xml-builder';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Keys that start with `@` become attributes. Text must have passed through convertToSingleLine. */
export function formatXml(
  root: object,
  { doctype, ...options }: XmlBuilderOptions & { doctype?: string },
): string {
  const builder = new XmlBuilder({
    format: true,
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    suppressEmptyNode: true,
    // The default writes an attribute whose text is "true" without a value, which is not XML.
    suppressBooleanAttributes: false,
    ...options,
  });
  const doctypeLine = doctype === undefined ? '' : `<!DOCTYPE ${doctype}>\n`;
  return XML_DECLARATION + doctypeLine + builder.build(root);
}
