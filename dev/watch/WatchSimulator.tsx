import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type { Clock } from '../../src/utils/Clock';
import type { SimulatedWatch } from './createSimulatedWatch';
import SessionScreen from './SessionScreen';
import SyncStatus from './SyncStatus';
import TapButton from './TapButton';
import './WatchSimulator.css';
import type { WatchHaptic } from './WatchState';

interface WatchSimulatorProps {
  watch: SimulatedWatch;
  clock: Clock;
}

export default function WatchSimulator({
  watch,
  clock,
}: WatchSimulatorProps): ReactElement {
  const { controller } = watch;
  const state = useSyncExternalStore(watch.onStateChange, watch.getState);
  const [haptics, setHaptics] = useState<WatchHaptic[]>([]);
  const [isDimmed, setIsDimmed] = useState(false);

  useEffect(
    () => watch.onHaptic(haptic => setHaptics(played => [...played, haptic])),
    [watch],
  );

  const syncStatus = (
    <SyncStatus state={state} onRetry={() => controller.retryWrite()} />
  );

  return (
    <section
      className="watch"
      aria-label="Watch"
      data-mark-haptic-count={
        haptics.filter(haptic => haptic === 'mark').length
      }
    >
      <div className="watch-case">
        {haptics.length > 0 && (
          // A new key restarts the animation.
          <span
            key={haptics.length}
            className="watch-pulse"
            data-haptic={haptics.at(-1)}
          />
        )}
        <div className="watch-screen" data-dimmed={isDimmed} inert={isDimmed}>
          {state.session ? (
            <SessionScreen
              controller={controller}
              clock={clock}
              session={state.session}
              tags={state.tags}
              syncStatus={syncStatus}
            />
          ) : (
            <div className="watch-idle">
              <TapButton
                className="watch-start"
                onTap={() => controller.startSession()}
              >
                Start
              </TapButton>
              {syncStatus}
            </div>
          )}
        </div>
        {isDimmed && (
          <button
            type="button"
            className="watch-wake"
            aria-label="Wake the screen"
            onClick={() => setIsDimmed(false)}
          />
        )}
      </div>
      <button
        type="button"
        className="watch-wrist"
        onClick={() => setIsDimmed(!isDimmed)}
      >
        {isDimmed ? 'Raise wrist' : 'Lower wrist'}
      </button>
    </section>
  );
}
