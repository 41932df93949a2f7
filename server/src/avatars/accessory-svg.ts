import { drawLayer } from '../../../avatar/drawing.ts';
import {
  CENTER_X,
  getBounds,
  getCorners,
  parsePath,
  type Point,
} from '../../../avatar/geometry.ts';
import type { JointTransforms } from '../../../avatar/joints.ts';
import type { Layer } from '../../../avatar/layers.ts';
import { generateSvgChunks } from '../../../avatar/svg.ts';

// In canvas units.
const MIN_EAR_OFFSET = 25;
const EARRING_PADDING = 2.5;

function listPoints(layers: Layer[]): Point[] {
  return layers
    .flatMap(({ shapes }) => shapes)
    .flatMap(shape =>
      shape.type === 'path'
        ? parsePath(shape.d).flatMap(({ points }) => points)
        : getCorners({
            x: shape.cx - shape.rx,
            y: shape.cy - shape.ry,
            width: 2 * shape.rx,
            height: 2 * shape.ry,
          }),
    );
}

/** Earrings have points on both sides of the face and none between. */
function areEarrings(layers: Layer[]): boolean {
  const offsets = listPoints(layers).map(({ x }) => x - CENTER_X);
  return (
    offsets.every(offset => Math.abs(offset) > MIN_EAR_OFFSET) &&
    new Set(offsets.map(Math.sign)).size === 2
  );
}

/** Draws one earring beside its mirror image. As worn, a pair would be a few pixels at each edge. */
function composeEarringsSvg(
  layers: Layer[],
  transforms: JointTransforms,
  width: number,
): Iterable<string> {
  const bounds = getBounds(
    listPoints(layers).filter(({ x }) => x < CENTER_X),
    EARRING_PADDING,
  );
  const pivot = { x: bounds.x + bounds.width, y: 0 };
  return generateSvgChunks(
    [
      ...layers,
      ...layers.map(
        (layer): Layer => ({
          ...layer,
          name: `${layer.name}-mirror`,
          joints: ['mirror'],
        }),
      ),
    ],
    { ...transforms, mirror: { ...transforms.mirror, pivot } },
    { crop: { ...bounds, width: 2 * bounds.width }, width },
  );
}

/** Draws an accessory alone, cropped to its bounds and without the shadow that it casts on the body. */
export function composeAccessorySvg(
  layers: Layer[],
  transforms: JointTransforms,
  width: number,
): Iterable<string> {
  const unposedLayers = layers.map(layer => ({
    ...layer,
    joints: [],
    shapes: layer.shapes.filter(
      ({ fill }) => typeof fill !== 'object' || fill.type !== 'soft',
    ),
  }));
  if (areEarrings(unposedLayers)) {
    return composeEarringsSvg(unposedLayers, transforms, width);
  }
  const crop = getBounds(
    unposedLayers.flatMap(layer =>
      getCorners(drawLayer(layer, 'item').computeBounds()),
    ),
  );
  return generateSvgChunks(unposedLayers, transforms, { crop, width });
}
