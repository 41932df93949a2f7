import type { ReactElement } from 'react';
import type { Frame } from '../../../avatar/appearance';
import ArtImage from './ArtImage';

type Props = { itemId: string; frame: Frame; size: number };

export default function ItemImage({
  itemId,
  frame,
  size,
}: Props): ReactElement {
  return <ArtImage path={`items/${itemId}`} frame={frame} size={size} />;
}
