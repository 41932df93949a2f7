import { drawLayer, type SvgElement } from './drawing.ts';
import { formatViewBox, type Rectangle } from './geometry.ts';
import type { JointTransform, JointTransforms } from './joints.ts';
import {
  buildLayerTree,
  isJointNode,
  type Layer,
  type LayerNode,
} from './layers.ts';

const CAMEL_CASE_ATTRIBUTES = ['gradientUnits', 'gradientTransform'];

function formatAttributeName(name: string): string {
  return CAMEL_CASE_ATTRIBUTES.includes(name)
    ? name
    : name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

// Values are not escaped: they come from validated art, never from a member.
function serializeElement({ tag, attributes, children }: SvgElement): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) =>
      value === undefined ? '' : ` ${formatAttributeName(name)}="${value}"`,
    )
    .join('');
  return `<${tag}${attributeText}>${children
    .map(serializeElement)
    .join('')}</${tag}>`;
}

function formatTransform({
  pivot,
  translateX,
  translateY,
  rotation,
  scaleX,
  scaleY,
}: JointTransform): string {
  return [
    `translate(${pivot.x + translateX} ${pivot.y + translateY})`,
    `rotate(${rotation})`,
    `scale(${scaleX} ${scaleY})`,
    `translate(${-pivot.x} ${-pivot.y})`,
  ].join(' ');
}

function* serializeNodes(
  nodes: LayerNode[],
  transforms: JointTransforms,
): Generator<string> {
  for (const node of nodes) {
    if (isJointNode(node)) {
      yield `<g transform="${formatTransform(transforms[node.joint])}">`;
      yield* serializeNodes(node.children, transforms);
      yield '</g>';
    } else {
      yield drawLayer(node, 'avatar').elements.map(serializeElement).join('');
    }
  }
}

export interface SvgOptions {
  crop: Rectangle;
  /** In pixels; the height follows from the crop. */
  width: number;
}

/** Yields the document in parts, and draws each layer only when its part is requested. */
export function* generateSvgChunks(
  layers: Layer[],
  transforms: JointTransforms,
  { crop, width }: SvgOptions,
): Generator<string> {
  const height = Math.round((width * crop.height) / crop.width);
  const viewBox = formatViewBox(crop);
  yield `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">`;
  yield* serializeNodes(buildLayerTree(layers), transforms);
  yield '</svg>';
}

export function serializeSvg(
  layers: Layer[],
  transforms: JointTransforms,
  options: SvgOptions,
): string {
  return [...generateSvgChunks(layers, transforms, options)].join('');
}
