import type { ReactElement } from 'react';
import type { PreviewState } from '../services/PreviewState';
import { usePreviewValues } from './usePreviewValues';

/** Stands in for the system's photo picker. */
export default function VideoPicker({
  previewState,
}: {
  previewState: PreviewState;
}): ReactElement | null {
  const { resolvePicker } = usePreviewValues(previewState);
  if (resolvePicker === null) {
    return null;
  }
  return (
    <div className="picker-scrim">
      <div className="picker" role="dialog" aria-label="Photo library">
        <h2>Photo library</h2>
        <button onClick={() => resolvePicker('sample')}>
          Sample match
          <small>Two minutes, filmed from the start of this session</small>
        </button>
        <label className="button">
          Choose files
          <small>MP4 or MOV videos on this computer</small>
          <input
            type="file"
            multiple
            hidden
            onChange={event => resolvePicker([...(event.target.files ?? [])])}
          />
        </label>
        <button onClick={() => resolvePicker([])}>Cancel</button>
      </div>
    </div>
  );
}
