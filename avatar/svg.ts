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

function drawNodes(
  nodes: LayerNode[],
  transforms: JointTransforms,
): SvgElement[] {
  return nodes.flatMap(node =>
    isJointNode(node)
      ? {
          tag: 'g',
          attributes: { transform: formatTransform(transforms[node.joint]) },
          children: drawNodes(node.children, transforms),
        }
      : drawLayer(node, 'avatar').elements,
  );
}

export interface SvgOptions {
  crop: Rectangle;
  /** In pixels; the height follows from the crop. */
  width: number;
}

export function serializeSvg(
  layers: Layer[],
  transforms: JointTransforms,
  { crop, width }: SvgOptions,
): string {
  const height = Math.round((width * crop.height) / crop.width);
  const content = drawNodes(buildLayerTree(layers), transforms)
    .map(serializeElement)
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${formatViewBox(
    crop,
  )}">${content}</svg>`;
}
