import { useEffect, useState, type ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { useServices } from '../context/ServicesContext';
import type { TextVariant } from '../theme';
import { formatOffset } from '../utils/formatOffset';
import AppText from './AppText';

const SECOND_MS = 1000;

interface ElapsedTimeProps extends TextProps {
  startedAt: string;
  variant: TextVariant;
}

/** A running timer. Only this component renders each second. */
export default function ElapsedTime({
  startedAt,
  ...textProps
}: ElapsedTimeProps): ReactElement {
  const { clock } = useServices();
  const startMs = Date.parse(startedAt);
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      const delayMs =
        SECOND_MS - (Math.abs(clock.getTimeMs() - startMs) % SECOND_MS);
      timeout = setTimeout(() => {
        setNowMs(clock.getTimeMs());
        scheduleUpdate();
      }, delayMs);
    }
    scheduleUpdate();
    return () => clearTimeout(timeout);
  }, [clock, startMs]);

  return (
    <AppText
      {...textProps}
      role="timer"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatOffset(Math.max(nowMs - startMs, 0))}
    </AppText>
  );
}
