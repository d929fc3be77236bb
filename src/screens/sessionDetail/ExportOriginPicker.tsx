import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChoiceChip from '../../components/ChoiceChip';
import Notice from '../../components/Notice';
import { getOriginSpan } from '../../exports/clipSource';
import type { ExportSource } from '../../exports/ExportSource';
import { countCoveredMarks } from '../../exports/timeline';
import { spacing } from '../../theme';

interface ExportOriginPickerProps {
  source: ExportSource;
  /** Receives null for the session start. */
  onSelect: (videoId: string | null) => void;
}

/** States the time origin, offers the alternatives, and reports the marks that the origin omits. */
export default function ExportOriginPicker({
  source,
  onSelect,
}: ExportOriginPickerProps): ReactElement {
  const { t } = useTranslation();
  const { videos, originVideo } = source;
  const omittedMarkCount = useMemo(
    () =>
      source.marks.length - countCoveredMarks(source, [getOriginSpan(source)]),
    [source],
  );

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="onSurfaceVariant">
        {originVideo
          ? t('exportSheet.origin.videoStatement', {
              fileName: originVideo.fileName,
            })
          : t('exportSheet.origin.sessionStatement')}
      </AppText>
      {videos.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('exportSheet.origin.label')}
          style={styles.options}
        >
          {videos.map((video, index) => (
            <ChoiceChip
              key={video.id}
              label={t('exportSheet.origin.video', { number: index + 1 })}
              icon="video"
              isSelected={video.id === originVideo?.id}
              onPress={() => onSelect(video.id)}
            />
          ))}
          <ChoiceChip
            label={t('exportSheet.origin.sessionStart')}
            isSelected={originVideo === null}
            onPress={() => onSelect(null)}
          />
        </View>
      )}
      {omittedMarkCount > 0 && (
        <Notice
          tone="warning"
          isOnSurface
          title={t('exportSheet.omitted.title', { count: omittedMarkCount })}
          message={t(
            originVideo
              ? 'exportSheet.omitted.outsideVideo'
              : 'exportSheet.omitted.beforeSession',
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginBottom: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
