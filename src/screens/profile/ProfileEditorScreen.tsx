import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../api/catalog';
import { useOwnProfile } from '../../api/profile';
import ProfileEditor from './editor/ProfileEditor';
import LoadingScreen from './LoadingScreen';

export default function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const catalog = useCatalog();
  if (profile.data && catalog.data) {
    return <ProfileEditor profile={profile.data} catalog={catalog.data} />;
  }
  return (
    <LoadingScreen
      title={t('profile.editor.title')}
      query={profile.data ? catalog : profile}
    />
  );
}
