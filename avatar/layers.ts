import type { Warp } from './build-warp.ts';
import { getTokenName, type ColorMap } from './color.ts';
import type { ColoredPart, Figure } from './figure.ts';
import type { JointName } from './joints.ts';
import { listLayerRules, selectParts, type LayerRule } from './layer-order.ts';
import type { Paint, Shape } from './part.ts';
import type { Pose } from './pose.ts';

/** One group of one part, with only the inputs that affect its pixels. */
export interface Layer {
  /** Unique within a figure, and valid in an SVG id. */
  name: string;
  partKey: string;
  group: string;
  joints: JointName[];
  shapes: Shape[];
  colors: ColorMap;
  hipShift: number;
  warp?: Warp;
  clip?: string;
  faceOutline?: string;
}

function listPaintTokens(paint: Paint | undefined): string[] {
  if (typeof paint !== 'object') {
    return paint === undefined ? [] : [paint];
  }
  return paint.type === 'soft'
    ? [paint.token]
    : paint.stops.map(([, token]) => token);
}

function selectUsedColors(shapes: Shape[], colors: ColorMap): ColorMap {
  const usedNames = new Set(
    shapes
      .flatMap(({ fill, stroke }) => [fill, stroke].flatMap(listPaintTokens))
      .map(getTokenName),
  );
  return Object.fromEntries(
    Object.entries(colors).filter(([name]) => usedNames.has(name)),
  );
}

function createLayers(
  figure: Figure,
  pose: Pose,
  rule: LayerRule,
  part: ColoredPart,
): Layer[] {
  const shapes = part.groups[rule.group];
  if (!shapes && rule.isRequired) {
    throw new Error(`Part "${part.key}" has no group "${rule.group}"`);
  }
  if (!shapes?.length) {
    return [];
  }
  const isClippedToFace = shapes.some(({ clip }) => clip === 'face');
  return [
    {
      name: [
        part.key.replace('/', '-'),
        rule.group,
        ...rule.joints.slice(-1),
      ].join('-'),
      partKey: part.key,
      group: rule.group,
      joints: rule.joints,
      shapes,
      colors: selectUsedColors(shapes, part.colors),
      hipShift: rule.followsHips ? pose.hip_shift : 0,
      warp: rule.warpRegion && { region: rule.warpRegion, build: figure.build },
      clip: rule.clip,
      faceOutline: isClippedToFace
        ? selectParts(figure, ['face'])[0]?.outline
        : undefined,
    },
  ];
}

/** Poses a figure. Reads no path data, so it is cheap enough for every render. */
export function composeLayers(figure: Figure, pose: Pose): Layer[] {
  return listLayerRules(figure, pose).flatMap(rule =>
    selectParts(figure, rule.sources).flatMap(part =>
      createLayers(figure, pose, rule, part),
    ),
  );
}

/** True when both layers draw the same pixels in their joint's space. */
export function areLayersEqual(first: Layer, second: Layer): boolean {
  return (
    first.shapes === second.shapes &&
    first.hipShift === second.hipShift &&
    first.clip === second.clip &&
    first.faceOutline === second.faceOutline &&
    first.warp?.build === second.warp?.build &&
    JSON.stringify(first.colors) === JSON.stringify(second.colors)
  );
}

interface JointNode<Leaf extends Layer = Layer> {
  joint: JointName;
  children: LayerNode<Leaf>[];
}

export type LayerNode<Leaf extends Layer = Layer> = Leaf | JointNode<Leaf>;

export function isJointNode<Leaf extends Layer>(
  node: LayerNode<Leaf>,
): node is JointNode<Leaf> {
  return 'joint' in node;
}

/** Nests consecutive layers under their shared joints, keeping their order. */
export function buildLayerTree<Leaf extends Layer>(
  layers: Leaf[],
): LayerNode<Leaf>[] {
  const roots: LayerNode<Leaf>[] = [];
  for (const layer of layers) {
    let siblings = roots;
    for (const joint of layer.joints) {
      let parent = siblings[siblings.length - 1];
      if (!parent || !isJointNode(parent) || parent.joint !== joint) {
        parent = { joint, children: [] };
        siblings.push(parent);
      }
      siblings = parent.children;
    }
    siblings.push(layer);
  }
  return roots;
}
