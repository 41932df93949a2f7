import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../api/account';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import PostForm from './PostForm';

export default function PostComposerScreen({
  navigation,
  route,
}: RootScreenProps<'PostComposer'>): ReactElement {
  const { t } = useTranslation();
  const { verification } = useCurrentUser();
  const header = (
    <ScreenHeader leading="close" title={t('community.composer.title')} />
  );

  if (verification === 'approved') {
    return <PostForm header={header} initialBoard={route.params.board} />;
  }
  const status = verification === 'pending' ? 'pending' : 'required';
  return (
    <Screen isScrollable header={header}>
      <EmptyState
        icon={ShieldCheck}
        motion="bow"
        title={t('community.verification.postTitle')}
        titleAccent={t('community.verification.accent')}
        message={t(`community.verification.${status}.message`)}
        action={{
          label: t(`community.verification.${status}.action`),
          onPress: () => navigation.navigate('AgeVerification'),
        }}
      />
    </Screen>
  );
}
