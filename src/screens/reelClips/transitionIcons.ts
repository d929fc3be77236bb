import type { IconName } from '../../components/Icon';
import type { TransitionId } from '../../reels/model';

export const TRANSITION_ICONS: Record<TransitionId, IconName> = {
  cut: 'scissors',
  crossfade: 'blend',
  fadeToBlack: 'moon',
  fadeToWhite: 'sun',
  slideLeft: 'arrowLeftToLine',
  slideRight: 'arrowRightToLine',
  slideUp: 'arrowUpToLine',
  slideDown: 'arrowDownToLine',
  zoomIn: 'zoomIn',
  zoomOut: 'zoomOut',
  wipe: 'columns',
  blur: 'droplet',
};
