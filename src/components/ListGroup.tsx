import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import AppText from './AppText';
import Card from './Card';

type Props = {
  title?: string;
  footnote?: string;
  children: ReactNode;
};

export default function ListGroup({
  title,
  footnote,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="overline"
          color="textSecondary"
          style={styles.caption}
        >
          {title}
        </AppText>
      )}
      <Card hasPadding={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.dividedRow}>{row}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.caption}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
