export type ColorStop = [offset: number, color: string, opacity: number];

export interface LinearGradient {
  type: 'linear';
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  stops: ColorStop[];
}

export interface RadialGradient {
  type: 'radial';
  cx: number;
  cy: number;
  rx: number;
  ry: number;
  stops: ColorStop[];
}

/** A string is a hex color or a color token such as `top.shade`. */
export type Paint =
  | string
  | LinearGradient
  | RadialGradient
  | { type: 'soft'; token: string };

type Geometry =
  | { type: 'path'; d: string }
  | {
      type: 'ellipse';
      cx: number;
      cy: number;
      rx: number;
      ry: number;
      rotation?: number;
    };

export type Shape = Geometry & {
  fill?: Paint;
  stroke?: Paint;
  stroke_width?: number;
  opacity?: number;
  /** Path data, or `face` for the outline of the selected face. */
  clip?: string;
};

export type PartFlag =
  | 'covers_arms'
  | 'covers_legs'
  | 'covers_ears'
  | 'is_tucked'
  | 'hides_hair_ornament';

/** The art of one part for one frame. docs/avatar-art.md lists the groups. */
export interface Part extends Partial<Record<PartFlag, boolean>> {
  groups: Record<string, Shape[]>;
  hair_clip?: string;
  outline?: string;
}

/** Parts by key, such as `top/knit`. */
export type PartMap = Readonly<Partial<Record<string, Part>>>;
