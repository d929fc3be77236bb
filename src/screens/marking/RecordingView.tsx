import { StackActions, useNavigation } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useMarkRecorder } from '../../hooks/useMarkRecorder';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import { useEndSession } from '../../hooks/useSessions';
import type { Mark, Session } from '../../sessions/model';
import type { Tag } from '../../tags/model';
import { Emitter } from '../../utils/Emitter';
import HoldToEndButton from './HoldToEndButton';
import LiveStatus from './LiveStatus';
import LiveTagGrid from './LiveTagGrid';
import MarkingLayout from './MarkingLayout';
import RoundButton from './RoundButton';
import TapFeedback from './TapFeedback';
import Timer from './Timer';
import { useTouchDown } from './useTouchDown';

interface RecordingViewProps {
  session: Pick<Session, 'id' | 'startedAt'>;
  tags: Tag[];
}

/** Holds no state that a tap changes: the parts that show a tap subscribe to it themselves. */
export default memo(function RecordingView({
  session: { id: sessionId, startedAt },
  tags,
}: RecordingViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const recorder = useMarkRecorder();
  const endSession = useEndSession().mutateAsync;
  const [markEmitter] = useState(() => new Emitter<Mark>());

  useEffect(() => keepAwake.acquireWakeLock(), [keepAwake]);

  const recordTap = useCallback(
    (tagId: string | null, touchDownMs: number) => {
      void recorder.recordTap(sessionId, tagId, touchDownMs).then(result => {
        if (result.status === 'stored') {
          markEmitter.emit(result.mark);
        }
      });
    },
    [markEmitter, recorder, sessionId],
  );
  const markButtonProps = useTouchDown(touchDownMs =>
    recordTap(null, touchDownMs),
  );

  const endAndOpenDetail = useRetryableWrite<void>(async () => {
    await endSession(sessionId);
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('SessionDetail', { sessionId }));
    }
  });

  return (
    <MarkingLayout
      status={<LiveStatus sessionId={sessionId} />}
      timer={<Timer startedAt={startedAt} />}
      feedback={
        <TapFeedback
          sessionId={sessionId}
          tags={tags}
          markEmitter={markEmitter}
        />
      }
      mainButton={
        <RoundButton
          icon="bookmark"
          label={t('marking.mark')}
          markEmitter={markEmitter}
          {...markButtonProps}
        />
      }
      tagGrid={
        <LiveTagGrid sessionId={sessionId} tags={tags} onTap={recordTap} />
      }
      endButton={<HoldToEndButton onEnd={() => endAndOpenDetail()} />}
    />
  );
});
