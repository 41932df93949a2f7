import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CANVAS, type Rectangle } from '../../../avatar/geometry';
import {
  buildLayerTree,
  composeLayers,
  isJointNode,
  type Layer,
  type LayerNode,
} from '../../../avatar/layers';
import { BLINK_EYE_STATE, resolvePose } from '../../../avatar/pose';
import FadeView from './FadeView';
import LayerSvg from './LayerSvg';
import { type FadingLayer, mergeLayers } from './mergeLayers';
import { BlinkingView, BreathingView, JointView } from './RigViews';
import { useExitingValue } from './useExitingValue';
import type { LoadedFigure } from './useFigure';
import { useIdleAnimation } from './useIdleAnimation';
import { usePoseAnimation } from './usePoseAnimation';

// In canvas units: how far a pose can raise a layer from below the crop.
const CROP_MARGIN = 60;

type Props = {
  loaded: LoadedFigure;
  crop: Rectangle;
  height: number;
  poseCode: string;
  playKey: string | undefined;
  isAnimated: boolean;
};

function isEyeLayer(layer: Layer): boolean {
  return layer.partKey.startsWith('eyes/');
}

/** Numbers repeated joints, so that a changed layer does not remount its siblings. */
function getJointKey(nodes: LayerNode[], index: number, joint: string): string {
  const occurrence = nodes
    .slice(0, index)
    .filter(node => isJointNode(node) && node.joint === joint).length;
  return `${joint}-${occurrence}`;
}

export default function PosedFigure({
  loaded: { figure, appearance, catalog },
  crop,
  height,
  poseCode,
  playKey,
  isAnimated,
}: Props): ReactElement {
  const { frame } = appearance.body;
  const pose = useMemo(
    () => resolvePose(catalog, poseCode, frame),
    [catalog, poseCode, frame],
  );
  const animation = usePoseAnimation(pose, playKey, isAnimated);
  const { breath, blink } = useIdleAnimation(isAnimated);

  const scale = height / crop.height;
  const maxY = crop.y + crop.height + CROP_MARGIN;
  const viewport = useMemo(() => ({ scale, maxY }), [scale, maxY]);
  const exitingFigure = useExitingValue(figure) ?? figure;
  const layers = mergeLayers(
    composeLayers(exitingFigure, pose),
    composeLayers(figure, pose),
  );

  function findBlinkLayer(layer: FadingLayer): Layer | undefined {
    if (!isEyeLayer(layer) || pose.eyes.startsWith('closed')) {
      return undefined;
    }
    return composeLayers(
      layer.fadeState === 'exiting' ? exitingFigure : figure,
      { ...pose, eyes: BLINK_EYE_STATE },
    ).find(isEyeLayer);
  }

  function renderLayer(layer: FadingLayer): ReactElement {
    const svg = <LayerSvg layer={layer} viewport={viewport} />;
    const blinkLayer = findBlinkLayer(layer);
    return (
      <FadeView key={layer.key} state={layer.fadeState}>
        {blinkLayer ? (
          <BlinkingView
            blink={blink}
            openEyes={svg}
            closedEyes={<LayerSvg layer={blinkLayer} viewport={viewport} />}
          />
        ) : (
          svg
        )}
      </FadeView>
    );
  }

  function renderNode(
    node: LayerNode<FadingLayer>,
    index: number,
    siblings: LayerNode[],
  ): ReactElement {
    if (!isJointNode(node)) {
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
      {buildLayerTree(layers).map(renderNode)}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute' } });
