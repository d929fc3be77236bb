import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import ElapsedTime from '../../components/ElapsedTime';
import { formatOffset } from '../../utils/formatOffset';
import { useIsScreenTall } from '../../hooks/useIsScreenTall';

/** The digits are already several times the size of body text. */
const MAX_FONT_SCALE = 1.2;

/** Stands at zero without `startedAt`. */
export default function Timer({
  startedAt,
}: {
  startedAt?: string;
}): ReactElement {
  const textProps = {
    variant: 'timer',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    style: useIsScreenTall() ? undefined : styles.compact,
  } as const;
  return startedAt === undefined ? (
    <AppText {...textProps} color="onSurfaceVariant" isTabular>
      {formatOffset(0)}
    </AppText>
  ) : (
    <ElapsedTime {...textProps} startedAt={startedAt} />
  );
}

const styles = StyleSheet.create({ compact: { fontSize: 48, lineHeight: 54 } });
