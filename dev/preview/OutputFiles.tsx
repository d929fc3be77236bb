import type { ReactElement } from 'react';
import type { PreviewState } from '../services/PreviewState';
import { usePreviewValues } from './usePreviewValues';

/** Stands in for the photo library's saved videos and for the share sheet. */
export default function OutputFiles({
  previewState,
}: {
  previewState: PreviewState;
}): ReactElement {
  const { outputFiles } = usePreviewValues(previewState);
  return (
    <section className="panel" aria-label="Output files">
      {outputFiles.length === 0 && (
        <small>Saved reels and shared files appear here for download.</small>
      )}
      {outputFiles.map(({ destination, fileName, url }) => (
        <a key={url} href={url} download={fileName}>
          {destination}: {fileName}
        </a>
      ))}
    </section>
  );
}
