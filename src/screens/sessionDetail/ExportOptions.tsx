import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import type { ExportSource } from '../../exports/ExportSource';
import {
  EDITOR_FORMAT_IDS,
  LIST_FORMAT_IDS,
  type ExportFormatId,
} from '../../exports/formats';
import { useShareExportFile } from '../../hooks/useExports';
import { spacing } from '../../theme';
import { CodedError } from '../../utils/CodedError';
import ExportFormatRow from './ExportFormatRow';
import ExportFormatTile from './ExportFormatTile';
import ExportOriginPicker from './ExportOriginPicker';

export default function ExportOptions({
  defaultSource,
}: {
  defaultSource: ExportSource;
}): ReactElement {
  const { t } = useTranslation();
  // Null selects the session start.
  const [originVideoId, setOriginVideoId] = useState(
    defaultSource.originVideo?.id ?? null,
  );
  const source = useMemo(
    () => ({
      ...defaultSource,
      originVideo:
        defaultSource.videos.find(({ id }) => id === originVideoId) ?? null,
    }),
    [defaultSource, originVideoId],
  );
  const {
    mutate,
    isPending,
    error,
    variables: latestFormatId,
  } = useShareExportFile(source);

  const getButtonProps = (formatId: ExportFormatId) => ({
    formatId,
    isBusy: isPending && formatId === latestFormatId,
    onPress: () => {
      if (!isPending) {
        mutate(formatId);
      }
    },
  });

  /** The error appears below the format that failed, where the user is looking. */
  const renderError = (formatIds: readonly ExportFormatId[]) => {
    if (error === null || !formatIds.includes(latestFormatId)) {
      return null;
    }
    const isShareFailure =
      error instanceof CodedError && error.code === 'shareFailed';
    const code = isShareFailure ? 'shareFailed' : 'writeFailed';
    return (
      <Notice
        tone="error"
        isOnSurface
        title={t(`exportSheet.errors.${code}.title`)}
        message={t(`exportSheet.errors.${code}.message`)}
        action={{
          label: t('common.retry'),
          onPress: () => mutate(latestFormatId),
        }}
      />
    );
  };

  return (
    <>
      <View style={styles.tiles}>
        {LIST_FORMAT_IDS.map(formatId => (
          <ExportFormatTile key={formatId} {...getButtonProps(formatId)} />
        ))}
      </View>
      {renderError(LIST_FORMAT_IDS)}
      <View style={styles.editorGroup}>
        <AppText variant="heading" role="heading">
          {t('exportSheet.editorGroup')}
        </AppText>
        <ExportOriginPicker source={source} onSelect={setOriginVideoId} />
        {EDITOR_FORMAT_IDS.map(formatId => (
          <Fragment key={formatId}>
            <ExportFormatRow source={source} {...getButtonProps(formatId)} />
            {renderError([formatId])}
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  editorGroup: { gap: spacing.xs, paddingTop: spacing.xs },
});
