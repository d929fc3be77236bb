import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import TagChip from '../../components/TagChip';
import VideoThumbnail from '../../components/VideoThumbnail';
import type { ReelSource } from '../../reels/clipWindows';
import type { ReelOutput } from '../../reels/model';
import { radius, spacing } from '../../theme';
import { formatDuration } from '../../utils/formatOffset';

export interface FileSummaryProps {
  source: ReelSource;
  file: Pick<ReelOutput, 'tagId' | 'clipCount' | 'durationMs' | 'poster'>;
}

/** A file's thumbnail, its tag or session, and its length. It takes the free width of a row. */
export default function FileSummary({
  source: { reel, session, tags },
  file,
}: FileSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <VideoThumbnail {...file.poster} style={styles.thumbnail} />
      <View style={styles.text}>
        {reel.exportMode === 'single' ? (
          <AppText variant="label" numberOfLines={1}>
            {session.name}
          </AppText>
        ) : (
          <TagChip tag={tags.find(tag => tag.id === file.tagId)} />
        )}
        <AppText variant="caption" color="onSurfaceVariant" isTabular>
          {t('reelExport.summary', {
            contents: t('common.clipCount', { count: file.clipCount }),
            duration: formatDuration(file.durationMs),
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: 84, height: 52, borderRadius: radius.chip + 2 },
  text: { flex: 1, gap: spacing.xs },
});
