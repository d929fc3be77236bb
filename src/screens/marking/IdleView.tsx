import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import { useStartSession } from '../../hooks/useSessions';
import type { Tag } from '../../tags/model';
import { formatOffset } from '../../utils/formatOffset';
import FeedbackHint from './FeedbackHint';
import HoldToEndButton from './HoldToEndButton';
import MarkingLayout from './MarkingLayout';
import RoundButton from './RoundButton';
import TagGrid from './TagGrid';

export default function IdleView({ tags }: { tags: Tag[] }): ReactElement {
  const { t } = useTranslation();
  const startSession = useRetryableWrite<void>(useStartSession().mutateAsync);
  return (
    <MarkingLayout
      status={
        <AppText variant="labelSmall" color="onSurfaceVariant">
          {t('marking.ready')}
        </AppText>
      }
      timer={
        <AppText
          variant="timer"
          color="onSurfaceVariant"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatOffset(0)}
        </AppText>
      }
      feedback={<FeedbackHint text={t('marking.readyHint')} />}
      mainButton={
        <RoundButton
          icon="record"
          label={t('marking.start')}
          onPress={() => startSession()}
        />
      }
      tagGrid={<TagGrid tags={tags} />}
      endButton={<HoldToEndButton />}
    />
  );
}
