import type { MaskRectangle } from '../../../api/verification';
import { i18n } from '../../../i18n';

/** Returns the position and size of `mask` as a screen reader speaks them. */
export function describeMask({ x, y, width, height }: MaskRectangle): string {
  return i18n.t('verification.masking.boxValue', {
    x: Math.round(x * 100),
    y: Math.round(y * 100),
    width: Math.round(width * 100),
    height: Math.round(height * 100),
  });
}
