import { warpShapes } from './build-warp.ts';
import { resolveColor, type ColorMap } from './color.ts';
import {
  getBounds,
  getCorners,
  getPathBounds,
  type Rectangle,
} from './geometry.ts';
import { getHipShear } from './joints.ts';
import type { Layer } from './layers.ts';
import type { ColorStop, Paint, Shape } from './part.ts';

export type SvgTag =
  | 'defs'
  | 'g'
  | 'path'
  | 'ellipse'
  | 'clipPath'
  | 'linearGradient'
  | 'radialGradient'
  | 'stop';

/** Attribute names are in camelCase, as react-native-svg takes them. */
export interface SvgElement {
  tag: SvgTag;
  attributes: Record<string, string | number | undefined>;
  children: SvgElement[];
}

/** A layer as self-contained SVG: it defines every id that it references. */
export interface Drawing {
  elements: SvgElement[];
  /** Parses every path, which only a caller that crops to the layer needs. */
  computeBounds: () => Rectangle;
}

const SOFT_STOPS = [
  [0, 1],
  [0.3, 0.8],
  [0.55, 0.42],
  [0.8, 0.1],
  [1, 0],
] as const;

function createElement(
  tag: SvgTag,
  attributes: SvgElement['attributes'],
  children: SvgElement[] = [],
): SvgElement {
  return { tag, attributes, children };
}

/** Collects a layer's gradients and clips, each once. */
class Definitions {
  readonly elements: SvgElement[] = [];
  private readonly idsByContent = new Map<string, string>();
  private readonly idPrefix: string;

  constructor(idPrefix: string) {
    this.idPrefix = idPrefix;
  }

  addReference(element: SvgElement): string {
    const content = JSON.stringify(element);
    let id = this.idsByContent.get(content);
    if (id === undefined) {
      id = `${this.idPrefix}-${this.elements.length}`;
      this.idsByContent.set(content, id);
      this.elements.push({
        ...element,
        attributes: { id, ...element.attributes },
      });
    }
    return `url(#${id})`;
  }
}

function createStops(stops: ColorStop[], colors: ColorMap): SvgElement[] {
  return stops.map(([offset, token, stopOpacity]) =>
    createElement('stop', {
      offset,
      stopColor: resolveColor(token, colors),
      stopOpacity,
    }),
  );
}

function createGradient(
  paint: Exclude<Paint, string>,
  colors: ColorMap,
): SvgElement {
  switch (paint.type) {
    case 'soft': {
      const stops = SOFT_STOPS.map(
        ([offset, opacity]): ColorStop => [offset, paint.token, opacity],
      );
      return createElement('radialGradient', {}, createStops(stops, colors));
    }
    case 'linear': {
      const { x1, y1, x2, y2, stops } = paint;
      return createElement(
        'linearGradient',
        { gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 },
        createStops(stops, colors),
      );
    }
    case 'radial': {
      const { cx, cy, rx, ry, stops } = paint;
      const gradientTransform = `matrix(${rx} 0 0 ${ry} ${cx} ${cy})`;
      return createElement(
        'radialGradient',
        {
          gradientUnits: 'userSpaceOnUse',
          cx: 0,
          cy: 0,
          r: 1,
          gradientTransform,
        },
        createStops(stops, colors),
      );
    }
  }
}

function resolvePaint(
  paint: Paint,
  colors: ColorMap,
  definitions: Definitions,
): string {
  return typeof paint === 'string'
    ? resolveColor(paint, colors)
    : definitions.addReference(createGradient(paint, colors));
}

// The phones' renderers default to even-odd, and read the rule from the
// clipped element. Browsers and librsvg read it from the clip's path.
function applyClip(
  children: SvgElement[],
  clip: string | undefined,
  definitions: Definitions,
): SvgElement[] {
  if (clip === undefined) {
    return children;
  }
  const clipPath = definitions.addReference(
    createElement('clipPath', {}, [
      createElement('path', { d: clip, clipRule: 'nonzero' }),
    ]),
  );
  return [createElement('g', { clipPath, clipRule: 'nonzero' }, children)];
}

function drawShape(
  shape: Shape,
  colors: ColorMap,
  definitions: Definitions,
): SvgElement {
  // Opacity goes on the paint: element opacity costs an offscreen bitmap.
  const paintAttributes = {
    fill: shape.fill ? resolvePaint(shape.fill, colors, definitions) : 'none',
    fillOpacity: shape.opacity,
    ...(shape.stroke && {
      stroke: resolvePaint(shape.stroke, colors, definitions),
      strokeOpacity: shape.opacity,
      strokeWidth: shape.stroke_width,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    }),
  };
  if (shape.type === 'path') {
    return createElement('path', { d: shape.d, ...paintAttributes });
  }
  const { cx, cy, rx, ry, rotation } = shape;
  const transform = rotation ? `rotate(${rotation} ${cx} ${cy})` : undefined;
  return createElement('ellipse', {
    cx,
    cy,
    rx,
    ry,
    transform,
    ...paintAttributes,
  });
}

/** Consecutive shapes with the same clip share one group. */
function drawShapes(
  shapes: Shape[],
  layer: Layer,
  definitions: Definitions,
): SvgElement[] {
  const runs: { clip?: string; elements: SvgElement[] }[] = [];
  for (const shape of shapes) {
    const element = drawShape(shape, layer.colors, definitions);
    const lastRun = runs[runs.length - 1];
    if (lastRun && lastRun.clip === shape.clip) {
      lastRun.elements.push(element);
    } else {
      runs.push({ clip: shape.clip, elements: [element] });
    }
  }
  return runs.flatMap(({ clip, elements }) =>
    applyClip(elements, clip, definitions),
  );
}

function getShapeBounds(shape: Shape): Rectangle {
  const padding = (shape.stroke_width ?? 0) / 2;
  if (shape.type === 'path') {
    return getPathBounds(shape.d, padding);
  }
  const radius = Math.max(shape.rx, shape.ry);
  const [rx, ry] = shape.rotation ? [radius, radius] : [shape.rx, shape.ry];
  return getBounds(
    [
      { x: shape.cx - rx, y: shape.cy - ry },
      { x: shape.cx + rx, y: shape.cy + ry },
    ],
    padding,
  );
}

/** `instanceId` keeps the ids of two figures in one document apart. */
export function drawLayer(layer: Layer, instanceId: string): Drawing {
  const definitions = new Definitions(`${instanceId}-${layer.name}`);
  const clippedShapes = layer.shapes.map(shape =>
    shape.clip === 'face' ? { ...shape, clip: layer.faceOutline } : shape,
  );
  const shapes = layer.warp
    ? warpShapes(clippedShapes, layer.warp)
    : clippedShapes;
  const content = applyClip(
    drawShapes(shapes, layer, definitions),
    layer.clip,
    definitions,
  );
  const { factor, offset } = getHipShear(layer.hipShift);
  const transform = `matrix(1 0 ${factor} 1 ${offset} 0)`;
  return {
    elements: [
      createElement('defs', {}, definitions.elements),
      ...(layer.hipShift === 0
        ? content
        : [createElement('g', { transform }, content)]),
    ],
    computeBounds: () =>
      getBounds(
        shapes.map(getShapeBounds).flatMap(getCorners),
        Math.abs(layer.hipShift) * 1.2,
      ),
  };
}
