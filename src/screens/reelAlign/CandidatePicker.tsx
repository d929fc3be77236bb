import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import type { ReelSource } from '../../reels/clipWindows';
import { radius, spacing } from '../../theme';
import { listDistinctCandidates } from '../../videos/corrections';
import { listCoveredMarks } from '../../videos/coverage';
import type { StartTimeSource, VideoRef } from '../../videos/model';

interface CandidatePickerProps {
  source: ReelSource;
  video: VideoRef;
  onChoose: (source: StartTimeSource) => void;
}

/** Offers the other readings of the file's times, if it has any. */
export default function CandidatePicker({
  source: { session, marks },
  video,
  onChoose,
}: CandidatePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const candidates = listDistinctCandidates(video);
  if (candidates.every(({ source }) => source === video.startTimeSource)) {
    return null;
  }
  return (
    <>
      <Button
        label={t('reelAlign.candidates.open')}
        variant="text"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reelAlign.candidates.title')}
      >
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('reelAlign.candidates.message')}
        </AppText>
        <View role="radiogroup">
          {candidates.map(({ source, startTime }) => {
            const isSelected = source === video.startTimeSource;
            const candidateVideo = {
              ...video,
              createdAt: startTime,
              alignOffsetMs: 0,
            };
            const count = listCoveredMarks(
              candidateVideo,
              session,
              marks,
            ).length;
            return (
              <Touchable
                key={source}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  setIsOpen(false);
                  onChoose(source);
                }}
                style={styles.option}
              >
                <Icon
                  name={isSelected ? 'checkCircle' : 'circle'}
                  size={22}
                  color={isSelected ? 'primary' : 'onSurfaceVariant'}
                />
                <View style={styles.text}>
                  <AppText variant="label" isTabular>
                    {format(
                      Date.parse(startTime),
                      t(
                        clock.is24HourFormat
                          ? 'reelAlign.candidates.time24HourPattern'
                          : 'reelAlign.candidates.time12HourPattern',
                      ),
                    )}
                  </AppText>
                  <AppText variant="caption" color="onSurfaceVariant">
                    {t(`reelAlign.candidates.${source}`)}
                  </AppText>
                </View>
                <AppText
                  variant="labelSmall"
                  color={count > 0 ? 'success' : 'onSurfaceVariant'}
                  isTabular
                >
                  {t('common.markCount', { count })}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
  },
  text: { flex: 1 },
});
