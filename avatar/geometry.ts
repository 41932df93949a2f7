export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface PathCommand {
  name: string;
  points: Point[];
}

export const CANVAS = { width: 400, height: 900 };
export const CENTER_X = CANVAS.width / 2;

export const CROPS = {
  full: { x: 0, y: -10, width: 400, height: 900 },
  knee_up: { x: 0, y: -10, width: 400, height: 620 },
  waist_up: { x: 10, y: 0, width: 380, height: 430 },
  scene: { x: -20, y: 0, width: 440, height: 395 },
  card: { x: 40, y: -4, width: 320, height: 342 },
  close_up: { x: 30, y: 0, width: 340, height: 285 },
  portrait: { x: 85, y: 20, width: 230, height: 230 },
} satisfies Record<string, Rectangle>;

export type CropName = keyof typeof CROPS;

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Parses path data made of absolute M, L, C, Q and Z commands. */
export function parsePath(pathData: string): PathCommand[] {
  return (pathData.match(/[MLCQZ][^MLCQZ]*/g) ?? []).map(command => {
    const values = (command.match(/-?(?:\d*\.\d+|\d+)/g) ?? []).map(Number);
    const points: Point[] = [];
    for (let index = 0; index < values.length; index += 2) {
      points.push({ x: values[index] ?? NaN, y: values[index + 1] ?? NaN });
    }
    return { name: command.charAt(0), points };
  });
}

export function formatPath(commands: PathCommand[]): string {
  return commands
    .map(
      ({ name, points }) =>
        name +
        points
          .map(({ x, y }) => `${roundCoordinate(x)},${roundCoordinate(y)}`)
          .join(' '),
    )
    .join('');
}

export function getCorners({ x, y, width, height }: Rectangle): Point[] {
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

export function getBounds(points: Point[], padding = 0): Rectangle {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x - padding);
    top = Math.min(top, y - padding);
    right = Math.max(right, x + padding);
    bottom = Math.max(bottom, y + padding);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Bounds of the control points, which contain the curve. */
export function getPathBounds(pathData: string, padding = 0): Rectangle {
  return getBounds(
    parsePath(pathData).flatMap(({ points }) => points),
    padding,
  );
}

/** Scales a rectangle to points and rounds it outward to whole points. */
export function scaleToWholePoints(
  bounds: Rectangle,
  scale: number,
): Rectangle {
  const x = Math.floor(bounds.x * scale);
  const y = Math.floor(bounds.y * scale);
  return {
    x,
    y,
    width: Math.ceil((bounds.x + bounds.width) * scale) - x,
    height: Math.ceil((bounds.y + bounds.height) * scale) - y,
  };
}

export function formatViewBox({ x, y, width, height }: Rectangle): string {
  return `${x} ${y} ${width} ${height}`;
}
