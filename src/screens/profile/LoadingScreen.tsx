import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../theme';

const SKELETON_HEIGHTS = [64, 200, 96, 96];

type Props = { title: string; query: UseQueryResult };

/** The skeleton or error of a screen whose footer depends on the data of `query`. */
export default function LoadingScreen({ title, query }: Props): ReactElement {
  const skeleton = (
    <View style={styles.skeleton}>
      {SKELETON_HEIGHTS.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </View>
  );
  return (
    <Screen isScrollable header={<ScreenHeader title={title} />}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, paddingTop: spacing.sm },
});
