import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme';

export default function CardDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
