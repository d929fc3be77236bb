import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import ElapsedTime from '../../components/ElapsedTime';
import { useEndSession } from '../../hooks/useSessions';
import type { Session } from '../../sessions/model';
import { createStylesHook, spacing } from '../../theme';

/** The running time of a recording session, with the way back to marking or the way to end it. */
export default function RecordingPanel({
  session,
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const endSession = useEndSession();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  return (
    <Card style={styles.panel}>
      <View style={styles.status}>
        <AppText variant="labelSmall" color="mark">
          {t(`home.recordingOn.${session.source}`)}
        </AppText>
        <ElapsedTime startedAt={session.startedAt} variant="title" />
      </View>
      {session.source === 'phone' ? (
        <Button
          label={t('home.resumeSession')}
          variant="mark"
          isCompact
          // Left in the stack, this screen would read every mark again after each tap.
          onPress={() => navigation.dispatch(StackActions.replace('Marking'))}
        />
      ) : (
        <Button
          label={t('sessionDetail.end.action')}
          variant="neutral"
          isCompact
          onPress={() => setIsConfirmingEnd(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingEnd}
        onClose={() => setIsConfirmingEnd(false)}
        title={t('sessionDetail.end.title')}
        message={t('sessionDetail.end.message')}
        confirmLabel={t('sessionDetail.end.confirm')}
        onConfirm={() => endSession.mutate(session.id)}
        isBusy={endSession.isPending}
        hasWriteFailed={endSession.isError}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.md,
      paddingVertical: 10,
      borderColor: colors.mark,
    },
    status: { flexGrow: 1, flexShrink: 1 },
  }),
);
