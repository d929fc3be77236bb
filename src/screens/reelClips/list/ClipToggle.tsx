import type { ReactElement } from 'react';
import Toggle from '../../../components/Toggle';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { setClipIncluded } from '../../../reels/edits';
import type { Clip } from '../../../reels/model';
import type { ClipActions } from '../useClipActions';

interface ClipToggleProps {
  clip: Clip;
  label: string;
  editReel: ClipActions['editReel'];
}

/** Includes or excludes a clip. The switch moves before the clips are derived again. */
export default function ClipToggle({
  clip,
  label,
  editReel,
}: ClipToggleProps): ReactElement {
  const [isIncluded, showIncluded] = useOptimisticValue(clip, clip.included);
  return (
    <Toggle
      label={label}
      isOn={isIncluded}
      onChange={isOn => {
        showIncluded(isOn);
        editReel(reel => setClipIncluded(reel, clip, isOn));
      }}
    />
  );
}
