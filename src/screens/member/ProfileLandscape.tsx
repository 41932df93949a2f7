import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useMemberBackdrop, useTheme } from '../../theme';

/** Fills its parent with the member's backdrop color and hills. */
export default function ProfileLandscape({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const { backdrops, colors, scheme } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 420"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={390} height={420} fill={useMemberBackdrop(memberId)} />
      <Circle cx={100} cy={190} r={72} fill={colors.backdropHighlight} />
      <Path
        d="M214 79h7a5 5 0 0 1 5-9h22a5 5 0 0 1 5 9h5a5 5 0 0 1 0 10h-44a5 5 0 0 1 0-10Z"
        fill={colors.backdropHighlight}
      />
      <Path
        d="M0 318C50 276 110 296 160 314S300 310 390 290V420H0Z"
        fill={colors.scrim}
        fillOpacity={0.06}
      />
      <Path
        d="M0 356C70 338 130 342 200 356S320 366 390 350V420H0Z"
        fill={backdrops.mint}
      />
      {/* The dark theme's backdrops are too light for the text that is drawn on them. */}
      {scheme === 'dark' && (
        <Rect
          width={390}
          height={420}
          fill={colors.background}
          fillOpacity={0.5}
        />
      )}
    </Svg>
  );
}
