import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type Props<Data> = {
  /** The result of `useQuery` or `usePagedQuery`. */
  query: QueryState<Data>;
  /** A placeholder in the content's layout. Defaults to list rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data if there is any, even after a failed refetch; otherwise the error or skeleton. */
export default function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
