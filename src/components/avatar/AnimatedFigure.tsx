import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CANVAS, type Rectangle } from '../../../avatar/geometry';
import {
  buildLayerTree,
  composeLayers,
  type Layer,
  type LayerNode,
} from '../../../avatar/layers';
import {
  BLINK_EYE_STATE,
  findPoseDefinition,
  resolvePose,
} from '../../../avatar/pose';
import LayerSvg from './LayerSvg';
import { BlinkingView, BreathingView, JointView } from './RigViews';
import type { LoadedFigure } from './useFigure';
import { useIdleAnimation } from './useIdleAnimation';
import { usePoseAnimation } from './usePoseAnimation';

// In canvas units: how far a pose can raise a layer from below the crop.
const CROP_MARGIN = 60;

type Props = {
  loaded: LoadedFigure;
  crop: Rectangle;
  height: number;
  motion: string | undefined;
  playKey: string | undefined;
  isPaused: boolean;
};

function isEyeLayer(layer: Layer): boolean {
  return layer.partKey.startsWith('eyes/');
}

/** Numbers repeated joints, so that a changed layer does not remount its siblings. */
function getJointKey(nodes: LayerNode[], index: number, joint: string): string {
  const occurrence = nodes
    .slice(0, index)
    .filter(node => 'joint' in node && node.joint === joint).length;
  return `${joint}-${occurrence}`;
}

function AnimatedFigure({
  loaded: { figure, appearance, catalog },
  crop,
  height,
  motion,
  playKey,
  isPaused,
}: Props): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isAnimated = isFocused && !isPaused && !isMotionReduced;

  const poseCode =
    motion && findPoseDefinition(catalog, motion)
      ? motion
      : appearance.card_pose;
  const { frame } = appearance.body;
  const pose = useMemo(
    () => resolvePose(catalog, poseCode, frame),
    [catalog, poseCode, frame],
  );
  const animation = usePoseAnimation(pose, playKey, isAnimated);
  const { breath, blink } = useIdleAnimation(isAnimated);

  const instanceId = useId().replace(/\W/g, '');
  const scale = height / crop.height;
  const maxY = crop.y + crop.height + CROP_MARGIN;
  const viewport = useMemo(
    () => ({ instanceId, scale, maxY }),
    [instanceId, scale, maxY],
  );
  const blinkLayer = pose.eyes.startsWith('closed')
    ? undefined
    : composeLayers(figure, { ...pose, eyes: BLINK_EYE_STATE }).find(
        isEyeLayer,
      );

  function renderLayer(layer: Layer): ReactElement {
    const svg = <LayerSvg key={layer.name} layer={layer} viewport={viewport} />;
    return blinkLayer && isEyeLayer(layer) ? (
      <BlinkingView
        key="eyes"
        blink={blink}
        openEyes={svg}
        closedEyes={<LayerSvg layer={blinkLayer} viewport={viewport} />}
      />
    ) : (
      svg
    );
  }

  function renderNode(
    node: LayerNode,
    index: number,
    siblings: LayerNode[],
  ): ReactElement {
    if (!('joint' in node)) {
      return renderLayer(node);
    }
    const children = node.children.map(renderNode);
    return (
      <JointView
        key={getJointKey(siblings, index, node.joint)}
        joint={node.joint}
        animation={animation}
        scale={scale}
      >
        {node.joint === 'waist' ? (
          <BreathingView breath={breath}>{children}</BreathingView>
        ) : (
          children
        )}
      </JointView>
    );
  }

  const canvasFrame = {
    left: Math.round(-crop.x * scale),
    top: Math.round(-crop.y * scale),
    width: CANVAS.width * scale,
    height: CANVAS.height * scale,
  };
  return (
    <View style={[styles.canvas, canvasFrame]}>
      {buildLayerTree(composeLayers(figure, pose)).map(renderNode)}
    </View>
  );
}

export default memo(AnimatedFigure);

const styles = StyleSheet.create({ canvas: { position: 'absolute' } });
