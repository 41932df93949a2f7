import type { Build } from './appearance.ts';
import {
  CENTER_X,
  formatPath,
  getPathBounds,
  parsePath,
  type PathCommand,
  type Point,
} from './geometry.ts';
import type { Paint, Shape } from './part.ts';

export type WarpRegion = 'trunk' | 'arm';

/** Widens shapes horizontally, by an amount that varies with y. */
export interface Warp {
  region: WarpRegion;
  build: Build;
}

interface ProfileRow {
  y: number;
  gain: number;
}

const PROFILES: Record<WarpRegion, { axisX: number; rows: ProfileRow[] }> = {
  trunk: {
    axisX: CENTER_X,
    rows: [
      { y: 190, gain: 0.16 },
      { y: 235, gain: 0.06 },
      { y: 300, gain: 0.2 },
      { y: 380, gain: 0.34 },
      { y: 460, gain: 0.24 },
      { y: 650, gain: 0.2 },
      { y: 830, gain: 0.1 },
    ],
  },
  arm: {
    axisX: 136,
    rows: [
      { y: 248, gain: 0.26 },
      { y: 364, gain: 0.22 },
      { y: 466, gain: 0.06 },
    ],
  },
};

const STRENGTH_BY_BUILD: Record<Build, number> = {
  slim: 0,
  medium: 0.5,
  full: 1,
};

// Long segments are split so that overlapping shapes bend identically.
const MAX_SEGMENT_HEIGHT = 24;

function interpolateGain(rows: ProfileRow[], y: number): number {
  let start: ProfileRow | undefined;
  for (const end of rows) {
    if (end.y > y) {
      return start
        ? start.gain +
            ((end.gain - start.gain) * (y - start.y)) / (end.y - start.y)
        : end.gain;
    }
    start = end;
  }
  return start?.gain ?? 0;
}

function getScale(y: number, { region, build }: Warp): number {
  const { rows } = PROFILES[region];
  return 1 + interpolateGain(rows, y) * STRENGTH_BY_BUILD[build];
}

function warpX(x: number, y: number, warp: Warp): number {
  const { axisX } = PROFILES[warp.region];
  return axisX + (x - axisX) * getScale(y, warp);
}

/** De Casteljau subdivision of a Bezier curve of any degree. */
function splitCurve(curve: Point[]): [Point[], Point[]] {
  const first: Point[] = [];
  const second: Point[] = [];
  let level = curve;
  while (level.length > 0) {
    const points = level;
    first.push(...points.slice(0, 1));
    second.unshift(...points.slice(-1));
    level = points.slice(1).map((end, index) => {
      const start = points[index] ?? end;
      return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    });
  }
  return [first, second];
}

function subdivideCurve(curve: Point[]): Point[][] {
  const yValues = curve.map(({ y }) => y);
  return Math.max(...yValues) - Math.min(...yValues) > MAX_SEGMENT_HEIGHT
    ? splitCurve(curve).flatMap(subdivideCurve)
    : [curve];
}

function subdividePath(commands: PathCommand[]): PathCommand[] {
  let subpathStart: Point[] = [];
  let position: Point[] = [];
  return commands.flatMap(command => {
    if (command.name === 'M') {
      subpathStart = position = command.points;
      return [command];
    }
    const isClosing = command.name === 'Z';
    const curve = [...position, ...(isClosing ? subpathStart : command.points)];
    position = curve.slice(-1);
    const segments = subdivideCurve(curve).map(points => ({
      name: isClosing ? 'L' : command.name,
      points: points.slice(1),
    }));
    return isClosing ? [...segments.slice(0, -1), command] : segments;
  });
}

function warpPath(pathData: string, warp: Warp): string {
  return formatPath(
    subdividePath(parsePath(pathData)).map(({ name, points }) => ({
      name,
      points: points.map(({ x, y }) => ({ x: warpX(x, y, warp), y })),
    })),
  );
}

function warpEllipse<Ellipse extends { cx: number; cy: number; rx: number }>(
  ellipse: Ellipse,
  warp: Warp,
): Ellipse {
  return {
    ...ellipse,
    cx: warpX(ellipse.cx, ellipse.cy, warp),
    rx: ellipse.rx * getScale(ellipse.cy, warp),
  };
}

function getCenterY(shape: Shape): number {
  if (shape.type === 'ellipse') {
    return shape.cy;
  }
  const { y, height } = getPathBounds(shape.d);
  return y + height / 2;
}

function warpPaint(
  paint: Paint | undefined,
  shape: Shape,
  warp: Warp,
): Paint | undefined {
  if (typeof paint !== 'object' || paint.type === 'soft') {
    return paint;
  }
  if (paint.type === 'radial') {
    return warpEllipse(paint, warp);
  }
  const y = getCenterY(shape);
  return {
    ...paint,
    x1: warpX(paint.x1, y, warp),
    x2: warpX(paint.x2, y, warp),
  };
}

export function warpShapes(shapes: Shape[], warp: Warp): Shape[] {
  if (STRENGTH_BY_BUILD[warp.build] === 0) {
    return shapes;
  }
  // Most of a layer's path data is one outline, repeated as the clip of its shading.
  const warpedPaths = new Map<string, string>();
  const getWarpedPath = (pathData: string): string => {
    const warpedPath = warpedPaths.get(pathData) ?? warpPath(pathData, warp);
    warpedPaths.set(pathData, warpedPath);
    return warpedPath;
  };
  return shapes.map(shape => ({
    ...(shape.type === 'path'
      ? { ...shape, d: getWarpedPath(shape.d) }
      : warpEllipse(shape, warp)),
    fill: warpPaint(shape.fill, shape, warp),
    stroke: warpPaint(shape.stroke, shape, warp),
    clip: shape.clip && getWarpedPath(shape.clip),
  }));
}
