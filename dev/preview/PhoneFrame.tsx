import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const insets = { top: 32, bottom: 16, left: 0, right: 0 };

interface PhoneFrameProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** A phone's screen, with the safe areas of its status bar and home indicator. */
export default function PhoneFrame({
  width,
  height,
  children,
}: PhoneFrameProps): ReactElement {
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <div className="phone" data-testid="phone" style={{ width, height }}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <div className="phone-camera" />
      <div className="phone-home-indicator" />
    </div>
  );
}
