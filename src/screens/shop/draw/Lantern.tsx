import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';
import { MACHINE_COLORS } from '../palette';

export default function Lantern({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <Svg width={40} height={60} style={[styles.lantern, style]}>
      <Circle
        cx={20}
        cy={40}
        r={20}
        fill={MACHINE_COLORS.lantern}
        fillOpacity={0.2}
      />
      <Rect x={19.5} width={1} height={28} fill={MACHINE_COLORS.trim} />
      <Ellipse cx={20} cy={40} rx={10} ry={13} fill={MACHINE_COLORS.lantern} />
      <Ellipse
        cx={20}
        cy={40}
        rx={4.5}
        ry={13}
        fill={MACHINE_COLORS.lanternCore}
      />
      <Rect
        x={14}
        y={25}
        width={12}
        height={4}
        rx={1}
        fill={MACHINE_COLORS.body}
      />
      <Rect
        x={14}
        y={51}
        width={12}
        height={4}
        rx={1}
        fill={MACHINE_COLORS.body}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ lantern: { position: 'absolute', top: 0 } });
