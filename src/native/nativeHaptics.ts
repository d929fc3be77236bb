import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/Haptics';

const feedbackTypes = {
  mark: 'impactHeavy',
  refusal: 'notificationError',
  sessionEnd: 'notificationSuccess',
} as const;

export const nativeHaptics: Haptics = {
  playHaptic: pattern =>
    trigger(feedbackTypes[pattern], { enableVibrateFallback: true }),
};
