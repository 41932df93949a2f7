import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../api/catalog';
import { useRegistrationDraft } from '../../api/registration';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import RegistrationHeader from './registration/RegistrationHeader';
import RegistrationNavigator from './registration/RegistrationNavigator';

export default function RegistrationScreen(): ReactElement {
  const catalogQuery = useCatalog();
  const { data: draft } = useRegistrationDraft();
  if (catalogQuery.data && draft) {
    return <RegistrationNavigator catalog={catalogQuery.data} draft={draft} />;
  }
  return (
    <Screen gutter="form" header={<RegistrationHeader stepIndex={0} />}>
      <QueryContent
        query={catalogQuery}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton width={72} height={72} radius={radii.pill} />
            <Skeleton width="70%" height={34} />
            <Skeleton width="90%" />
            <Skeleton width="100%" height={52} radius={radii.input} />
          </View>
        }
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
});
