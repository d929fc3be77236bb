import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ColorDot from '../../components/ColorDot';
import { useSession } from '../../hooks/useSessions';
import { useTheme } from '../../theme';

export default function LiveStatus({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useSession(sessionId).data?.summary.markCount;
  return (
    <View style={styles.status}>
      <ColorDot colorHex={colors.mark} />
      <AppText variant="labelSmall" color="mark" isTabular>
        {count === undefined
          ? t('common.recording')
          : t('marking.status', { marks: t('common.markCount', { count }) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
