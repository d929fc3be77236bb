import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';

interface WidestWordProbeProps {
  captions: string[];
  onMeasure: (width: number) => void;
}

/** Invisibly measures the least width at which no word of `captions` breaks, at the user's text size. */
export default function WidestWordProbe({
  captions,
  onMeasure,
}: WidestWordProbeProps): ReactElement {
  return (
    <View
      aria-hidden
      onLayout={event => onMeasure(event.nativeEvent.layout.width)}
      style={styles.probe}
    >
      <AppText variant="caption">
        {captions.join(' ').replaceAll(' ', '\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', top: 0, opacity: 0, pointerEvents: 'none' },
});
