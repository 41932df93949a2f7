import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';

export default function LinkGroups(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <ListGroup title={t('settings.safety')}>
        <ListRow
          icon={Ban}
          label={t('safety.blocked.title')}
          onPress={() => navigate('BlockedMembers')}
        />
        <ListRow
          icon={UserRoundX}
          label={t('safety.ended.title')}
          description={t('settings.endedConnectionsHint')}
          onPress={() => navigate('EndedConnections')}
        />
        <ListRow
          icon={TriangleAlert}
          label={t('moderation.warnings.title')}
          onPress={() => navigate('Warnings')}
        />
      </ListGroup>
      <ListGroup title={t('settings.about')}>
        <ListRow
          icon={LifeBuoy}
          label={t('settings.help.title')}
          onPress={() => navigate('Help')}
        />
        <ListRow
          icon={Send}
          label={t('settings.support.title')}
          onPress={() => navigate('SupportRequest')}
        />
        <ListRow
          icon={FileText}
          label={t('legal.titles.terms')}
          onPress={() => navigate('LegalDocument', { document: 'terms' })}
        />
        <ListRow
          icon={LockKeyhole}
          label={t('legal.titles.privacy')}
          onPress={() => navigate('LegalDocument', { document: 'privacy' })}
        />
      </ListGroup>
    </>
  );
}
