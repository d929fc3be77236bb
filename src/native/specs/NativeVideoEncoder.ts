import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `renderPlanJson` is a RenderPlan and `outputPath` is absolute. Rejects with an EncodeErrorCode. */
  encodePlan(renderPlanJson: string, outputPath: string): Promise<void>;
  cancelEncode(): void;
  /** The space that the app can write to. On iOS it includes files that the system purges on demand. */
  getAvailableSpaceBytes(): Promise<number>;
  /** Completed fraction in 0..1. */
  readonly onProgress: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapreelVideoEncoder');
