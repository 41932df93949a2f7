import type { MaskRectangle } from '../../../api/verification';
import type { ImageSize } from '../../../device/adapters';
import { MIN_TOUCH_TARGET } from '../../../theme';

export interface Offset {
  dx: number;
  dy: number;
}

export type Frame = {
  left: number;
  top: number;
  width: number;
  height: number;
};

export const CORNERS = [
  'topLeft',
  'topRight',
  'bottomLeft',
  'bottomRight',
] as const;
export type Corner = (typeof CORNERS)[number];

export const MIN_MASK_SIZE = 0.04;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function isLeftCorner(corner: Corner): boolean {
  return corner === 'topLeft' || corner === 'bottomLeft';
}

export function isTopCorner(corner: Corner): boolean {
  return corner === 'topLeft' || corner === 'topRight';
}

export function moveMask(mask: MaskRectangle, offset: Offset): MaskRectangle {
  return {
    ...mask,
    x: clampValue(mask.x + offset.dx, 0, 1 - mask.width),
    y: clampValue(mask.y + offset.dy, 0, 1 - mask.height),
  };
}

function resizeInterval(
  start: number,
  length: number,
  delta: number,
  isStartMoved: boolean,
): [start: number, length: number] {
  if (!isStartMoved) {
    return [start, clampValue(length + delta, MIN_MASK_SIZE, 1 - start)];
  }
  const end = start + length;
  const nextLength = clampValue(length - delta, MIN_MASK_SIZE, end);
  return [end - nextLength, nextLength];
}

/** Moves `corner` by `offset`; the opposite corner stays fixed. */
export function resizeMask(
  mask: MaskRectangle,
  corner: Corner,
  offset: Offset,
): MaskRectangle {
  const [x, width] = resizeInterval(
    mask.x,
    mask.width,
    offset.dx,
    isLeftCorner(corner),
  );
  const [y, height] = resizeInterval(
    mask.y,
    mask.height,
    offset.dy,
    isTopCorner(corner),
  );
  return { x, y, width, height };
}

function getTouchInterval(
  start: number,
  length: number,
  imageLength: number,
): [start: number, length: number] {
  const touchLength = Math.max(length * imageLength, MIN_TOUCH_TARGET);
  const center = (start + length / 2) * imageLength;
  return [
    clampValue(center - touchLength / 2, 0, imageLength - touchLength),
    touchLength,
  ];
}

/** Returns the frame of `mask` in points, enlarged within the image to a touch target. */
export function getTouchFrame(mask: MaskRectangle, image: ImageSize): Frame {
  const [left, width] = getTouchInterval(mask.x, mask.width, image.width);
  const [top, height] = getTouchInterval(mask.y, mask.height, image.height);
  return { left, top, width, height };
}

/** Returns the largest size with `image`'s aspect ratio that fits `bounds`. */
export function fitSize(image: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(
    bounds.width / image.width,
    bounds.height / image.height,
  );
  return {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  };
}
