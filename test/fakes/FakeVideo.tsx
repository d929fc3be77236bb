import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';

interface FakeVideoProps {
  ref?: Ref<{ seek: (positionSec: number) => void }>;
  testID?: string;
  onLoad?: () => void;
  onSeek?: () => void;
}

/** Stands in for react-native-video, which cannot seek in Jest. It loads and seeks at once, and exposes `positionSec` as a prop. */
export default function FakeVideo({
  ref,
  onLoad,
  onSeek,
  ...videoProps
}: FakeVideoProps): ReactElement {
  const [seek, setSeek] = useState<{ positionSec: number } | null>(null);
  useImperativeHandle(ref, () => ({
    seek: positionSec => setSeek({ positionSec }),
  }));
  const emitEvent = useEffectEvent(() => (seek ? onSeek?.() : onLoad?.()));
  useEffect(() => emitEvent(), [seek]);
  return <View {...videoProps} {...seek} />;
}
