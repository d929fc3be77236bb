import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `messageJson` is one PhoneMessage. An `ack` also deletes the stored copies that it names. */
  sendMessage(messageJson: string): Promise<void>;
  /** Resolves to a WatchStatus. */
  getStatus(): Promise<string>;
  /** Emits the stored messages, then each new transfer. The module stops acknowledging by itself. */
  startDelivery(): void;
  /** The module acknowledges stored messages by itself again. */
  stopDelivery(): void;
  /** A JSON array of messages from the watch. */
  readonly onMessage: CodegenTypes.EventEmitter<string>;
  readonly onStatusChange: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapreelWatchLink');
