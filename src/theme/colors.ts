export const darkColors = {
  background: '#0C1118',
  surface: '#161D27',
  surfaceVariant: '#222C3A',
  outline: '#44526A',
  onSurface: '#ECEFF4',
  onSurfaceVariant: '#AAB6C7',
  inverseSurface: '#E2E7EF',
  onInverseSurface: '#232A36',
  inversePrimary: '#2B6478',
  primary: '#88C0D0',
  onPrimary: '#0E2A34',
  primaryContainer: '#21404D',
  onPrimaryContainer: '#C4EAF4',
  /** Reserved for marking, recording and the playhead. */
  mark: '#FF9666',
  onMark: '#2B1206',
  error: '#F4A0A9',
  onError: '#3D1118',
  success: '#A3D19A',
  warning: '#F2CE6B',
  untagged: '#8794A8',
  ripple: '#ECEFF41F',
  scrim: '#000000B3',
  /** Video and the controls drawn over it are the same in both appearances. */
  video: '#000000',
  videoOverlay: '#000000A6',
  onVideo: '#FFFFFF',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

export const lightColors: Colors = {
  ...darkColors,
  background: '#EEF1F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E2E7EF',
  outline: '#A5B0C0',
  onSurface: '#232A36',
  onSurfaceVariant: '#4A5568',
  inverseSurface: '#232A36',
  onInverseSurface: '#ECEFF4',
  inversePrimary: '#88C0D0',
  primary: '#2B6478',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CFE7F0',
  onPrimaryContainer: '#1B4555',
  mark: '#B2430F',
  onMark: '#FFFFFF',
  error: '#A62F40',
  onError: '#FFFFFF',
  success: '#37682F',
  warning: '#7A5600',
  ripple: '#232A361F',
  scrim: '#0C11188F',
};

/** Returns `colorHex` at about 20% opacity, over which `onSurface` text keeps AA contrast. */
export function getTintColor(colorHex: string): string {
  return `${colorHex}33`;
}
