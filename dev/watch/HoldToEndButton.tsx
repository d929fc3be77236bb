import { useEffect, useState, type ReactElement } from 'react';
import { HOLD_TO_END_DURATION_MS } from '../../src/sessions/model';

interface HoldToEndButtonProps {
  elapsedTime: string;
  onEnd: () => void;
}

/** A pointer must hold it. A keyboard or screen reader ends the session by activating it. */
export default function HoldToEndButton({
  elapsedTime,
  onEnd,
}: HoldToEndButtonProps): ReactElement {
  const [isHolding, setIsHolding] = useState(false);

  useEffect(() => {
    if (!isHolding) {
      return;
    }
    const timer = setTimeout(onEnd, HOLD_TO_END_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHolding, onEnd]);

  const cancelHold = (): void => setIsHolding(false);

  return (
    <button
      type="button"
      className="watch-hold"
      aria-label={`${elapsedTime}, Hold to end`}
      onPointerDown={event => setIsHolding(event.button === 0)}
      onPointerUp={cancelHold}
      onPointerLeave={cancelHold}
      onPointerCancel={cancelHold}
      onClick={event => event.detail === 0 && onEnd()}
    >
      {isHolding && (
        <span
          className="watch-hold-progress"
          style={{ animationDuration: `${HOLD_TO_END_DURATION_MS}ms` }}
        />
      )}
      <span className="watch-time">{elapsedTime}</span>
      <span className="watch-hint">
        {isHolding ? 'Keep holding…' : 'Hold to end'}
      </span>
    </button>
  );
}
