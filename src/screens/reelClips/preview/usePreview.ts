import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from '../../../context/ServicesContext';
import { convertFramesToMs } from '../../../reels/planQueries';
import type { RenderPlan } from '../../../reels/RenderPlan';
import { PreviewController, type PreviewAnimation } from './PreviewController';
import type { Timeline } from './timeline';

export interface Preview {
  controller: PreviewController;
  /** The playhead, as an output frame that advances on the UI thread. */
  frame: SharedValue<number>;
  /** The part of the plan around the playhead. */
  visiblePlan: SharedValue<RenderPlan | null>;
}

/** Creates the live preview of `timeline`. It pauses when the user leaves the screen or the app. */
export function usePreview(timeline: Timeline | null): Preview {
  const { clock } = useServices();
  const [controller] = useState(() => new PreviewController(clock));
  const frame = useSharedValue(0);
  const visiblePlan = useSharedValue<RenderPlan | null>(null);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    let startedAnimation: PreviewAnimation | null = null;
    return controller.subscribe(() => {
      const { animation } = controller;
      if (animation === null || animation === startedAnimation) {
        return;
      }
      startedAnimation = animation;
      const { plan, startFrame, endFrame } = animation;
      visiblePlan.set(plan);
      frame.set(startFrame);
      if (endFrame > startFrame) {
        frame.set(
          withTiming(endFrame, {
            duration: convertFramesToMs(endFrame - startFrame, plan.frameRate),
            easing: Easing.linear,
            // This is the clock of a video that the user started.
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }
    });
  }, [controller, frame, visiblePlan]);

  useLayoutEffect(
    () => controller.setTimeline(timeline),
    [controller, timeline],
  );

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const subscription = AppState.addEventListener('change', () =>
      controller.pause(),
    );
    return () => {
      subscription.remove();
      controller.pause();
    };
  }, [controller, isFocused]);

  return useMemo(
    () => ({ controller, frame, visiblePlan }),
    [controller, frame, visiblePlan],
  );
}

/** Re-renders the calling component only when the selected value changes. */
export function usePreviewValue<Value>(
  { controller }: Preview,
  selectValue: (controller: PreviewController) => Value,
): Value {
  return useSyncExternalStore(controller.subscribe, () =>
    selectValue(controller),
  );
}
