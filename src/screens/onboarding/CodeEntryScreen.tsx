import type { ReactElement } from 'react';
import { useSignIn } from '../../api/auth';
import CodeEntryForm from '../../components/CodeEntryForm';
import type { RootScreenProps } from '../../navigation/types';

export default function CodeEntryScreen({
  navigation,
  route,
}: RootScreenProps<'CodeEntry'>): ReactElement {
  const signIn = useSignIn();
  return (
    <CodeEntryForm
      identifier={route.params.identifier}
      submission={signIn}
      onEditIdentifier={navigation.goBack}
    />
  );
}
