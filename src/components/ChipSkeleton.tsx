import type { ReactElement } from 'react';
import { radii } from '../theme';
import ChipGroup from './ChipGroup';
import Skeleton from './Skeleton';

const CHIP_WIDTHS = [104, 88, 92, 84, 120, 96, 116, 78, 90, 128, 86, 72];

export default function ChipSkeleton(): ReactElement {
  return (
    <ChipGroup>
      {CHIP_WIDTHS.map(width => (
        <Skeleton key={width} width={width} height={36} radius={radii.pill} />
      ))}
    </ChipGroup>
  );
}
