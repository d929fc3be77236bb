import {
  useCallback,
  useEffect,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import { MAX_MARKS_PER_SESSION } from '../../src/sessions/model';
import type { Clock } from '../../src/utils/Clock';
import type { WatchTag } from '../../src/watch/protocol';
import HoldToEndButton from './HoldToEndButton';
import TapButton from './TapButton';
import type { WatchController } from './WatchController';
import { formatElapsedTime, type WatchSession } from './WatchState';

const CLOCK_POLL_INTERVAL_MS = 100;

interface SessionScreenProps {
  controller: WatchController;
  clock: Clock;
  session: WatchSession;
  tags: WatchTag[];
  syncStatus: ReactNode;
}

/** Polls, because the preview can advance or freeze `clock` at any time. */
function useElapsedTime(session: WatchSession, clock: Clock): string {
  const [elapsedTime, setElapsedTime] = useState(() =>
    formatElapsedTime(session, clock.getTimeMs()),
  );
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedTime(formatElapsedTime(session, clock.getTimeMs())),
      CLOCK_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [session, clock]);
  return elapsedTime;
}

export default function SessionScreen({
  controller,
  clock,
  session,
  tags,
  syncStatus,
}: SessionScreenProps): ReactElement {
  const elapsedTime = useElapsedTime(session, clock);
  const endSession = useCallback(() => controller.endSession(), [controller]);
  const isLimitReached = session.markCount >= MAX_MARKS_PER_SESSION;

  return (
    <div className="watch-session" data-limit-reached={isLimitReached}>
      <div className="watch-header">
        <HoldToEndButton elapsedTime={elapsedTime} onEnd={endSession} />
        {syncStatus}
      </div>
      <TapButton className="watch-mark" onTap={() => controller.recordMark()}>
        {isLimitReached ? (
          <>
            Limit reached
            <small>
              {MAX_MARKS_PER_SESSION.toLocaleString('en')} marks. End this
              session to start another.
            </small>
          </>
        ) : (
          `Mark · ${session.markCount}`
        )}
      </TapButton>
      {tags.length > 0 && (
        <div className="watch-tags" data-count={tags.length}>
          {tags.map(tag => (
            <TapButton
              key={tag.id}
              className="watch-tag"
              style={{ '--tag-color': tag.colorHex } as CSSProperties}
              onTap={() => controller.recordMark(tag.id)}
            >
              <span>{tag.name}</span>
            </TapButton>
          ))}
        </div>
      )}
    </div>
  );
}
