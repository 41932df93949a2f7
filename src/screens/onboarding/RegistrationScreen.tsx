import type { ReactElement } from 'react';
import { useCatalog } from '../../api/catalog';
import { useRegistrationDraft } from '../../api/registration';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import RegistrationHeader from './registration/RegistrationHeader';
import RegistrationNavigator from './registration/RegistrationNavigator';

export default function RegistrationScreen(): ReactElement {
  const catalogQuery = useCatalog();
  const { data: draft } = useRegistrationDraft();
  if (catalogQuery.data && draft) {
    return <RegistrationNavigator catalog={catalogQuery.data} draft={draft} />;
  }
  return (
    <Screen header={<RegistrationHeader stepIndex={0} />}>
      {catalogQuery.isError && (
        <ErrorState error={catalogQuery.error} onRetry={catalogQuery.refetch} />
      )}
    </Screen>
  );
}
