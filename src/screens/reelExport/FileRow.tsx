import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { spacing } from '../../theme';
import FileSummary, { type FileSummaryProps } from './FileSummary';

/** A check mark, or a short text at the end of the row. */
export type FileStatus = 'finished' | { text: string; isActive?: boolean };

interface FileRowProps extends FileSummaryProps {
  status: FileStatus;
}

export default function FileRow({
  status,
  ...summaryProps
}: FileRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.row}>
      <FileSummary {...summaryProps} />
      {status === 'finished' ? (
        <View
          accessible
          role="img"
          aria-label={t('reelExport.fileStatus.finished')}
        >
          <Icon name="checkCircle" color="success" />
        </View>
      ) : (
        <AppText
          variant={status.isActive ? 'label' : 'caption'}
          color={status.isActive ? 'primary' : 'onSurfaceVariant'}
          isTabular
        >
          {status.text}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: 14,
  },
});
