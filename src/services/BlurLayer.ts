import type { ComponentType, ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

export interface BlurLayerProps {
  /** Gaussian sigma in density-independent pixels. */
  blurRadius: DerivedValue<number>;
  /** The size of the parent, in density-independent pixels. */
  size: { width: number; height: number };
  children: ReactNode;
}

/** A view that fills its parent and blurs its children. iOS has no `filter: blur` style. */
export type BlurLayer = ComponentType<BlurLayerProps>;
