import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import { useStartSession } from '../../hooks/useSessions';
import type { Tag } from '../../tags/model';
import FeedbackHint from './FeedbackHint';
import HoldToEndButton from './HoldToEndButton';
import MarkingLayout from './MarkingLayout';
import RoundButton from './RoundButton';
import TagGrid from './TagGrid';
import Timer from './Timer';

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
      timer={<Timer />}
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
