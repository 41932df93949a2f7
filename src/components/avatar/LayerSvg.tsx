import { type ComponentType, memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {
  drawLayer,
  type SvgElement,
  type SvgTag,
} from '../../../avatar/drawing';
import { formatViewBox, scaleToWholePoints } from '../../../avatar/geometry';
import { areLayersEqual, type Layer } from '../../../avatar/layers';

const COMPONENTS = {
  clipPath: ClipPath,
  defs: Defs,
  ellipse: Ellipse,
  g: G,
  linearGradient: LinearGradient,
  path: Path,
  radialGradient: RadialGradient,
  stop: Stop,
} as Record<SvgTag, ComponentType<{ children?: ReactElement[] }>>;

type Viewport = {
  /** Points per canvas unit. */
  scale: number;
  /** The lowest canvas y that any pose can move into view, arms excepted. */
  maxY: number;
};

type Props = { layer: Layer; viewport: Viewport };

function renderElement(
  { tag, attributes, children }: SvgElement,
  index: number,
): ReactElement {
  const Component = COMPONENTS[tag];
  return (
    <Component key={index} {...attributes}>
      {children.length > 0 ? children.map(renderElement) : undefined}
    </Component>
  );
}

/** Android allocates a bitmap per `Svg`, so each one is only as large as its shapes. */
function LayerSvg({
  layer,
  viewport: { scale, maxY },
}: Props): ReactElement | null {
  // Two figures, or two colorways during a crossfade, have layers of the same name.
  const instanceId = useId().replace(/\W/g, '');
  const { elements, computeBounds } = drawLayer(layer, instanceId);
  const bounds = computeBounds();
  const visibleHeight =
    layer.warp?.region === 'arm'
      ? bounds.height
      : Math.min(bounds.height, maxY - bounds.y);
  if (visibleHeight <= 0) {
    return null;
  }
  const { x, y, width, height } = scaleToWholePoints(
    { ...bounds, height: visibleHeight },
    scale,
  );
  return (
    <Svg
      testID={`layer-${layer.name}`}
      width={width}
      height={height}
      viewBox={formatViewBox({
        x: x / scale,
        y: y / scale,
        width: width / scale,
        height: height / scale,
      })}
      style={[styles.layer, { left: x, top: y }]}
    >
      {elements.map(renderElement)}
    </Svg>
  );
}

export default memo(
  LayerSvg,
  (previous, next) =>
    previous.viewport === next.viewport &&
    areLayersEqual(previous.layer, next.layer),
);

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
