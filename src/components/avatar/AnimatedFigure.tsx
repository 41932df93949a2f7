import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Rectangle } from '../../../avatar/geometry';
import { findPoseDefinition } from '../../../avatar/pose';
import FadeView, { type FadeState } from './FadeView';
import PosedFigure from './PosedFigure';
import { useExitingValue } from './useExitingValue';
import type { LoadedFigure } from './useFigure';

type Props = {
  loaded: LoadedFigure;
  crop: Rectangle;
  height: number;
  motion: string | undefined;
  playKey: string | undefined;
  isPaused: boolean;
};

/** Moves one figure into each pose or, under reduced motion, crossfades two still figures. */
function AnimatedFigure({
  motion,
  isPaused,
  ...figureProps
}: Props): ReactElement {
  const { catalog, appearance } = figureProps.loaded;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const poseCode =
    motion && findPoseDefinition(catalog, motion)
      ? motion
      : appearance.card_pose;
  const exitingPoseCode = useExitingValue(
    isMotionReduced ? poseCode : undefined,
  );

  function renderStillFigure(code: string, state: FadeState): ReactElement {
    return (
      <FadeView key={code} state={state} hasOverlappingChildren>
        <PosedFigure {...figureProps} poseCode={code} isAnimated={false} />
      </FadeView>
    );
  }

  if (!isMotionReduced) {
    return (
      <PosedFigure
        {...figureProps}
        poseCode={poseCode}
        isAnimated={isFocused && !isPaused}
      />
    );
  }
  return (
    <>
      {exitingPoseCode && renderStillFigure(exitingPoseCode, 'exiting')}
      {renderStillFigure(poseCode, exitingPoseCode ? 'entering' : 'visible')}
    </>
  );
}

export default memo(AnimatedFigure);
