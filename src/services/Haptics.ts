export type HapticPattern = 'mark' | 'refusal' | 'sessionEnd';

export interface Haptics {
  playHaptic(pattern: HapticPattern): void;
}
