import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ConfirmationDialog from '../../../components/ConfirmationDialog';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useSession } from '../../../context/ServicesContext';
import ExportRow from '../ExportRow';

export default function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const session = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <View>
      <ListGroup title={t('settings.account')}>
        <ExportRow />
        <ListRow
          icon={LogOut}
          label={t('common.signOut')}
          hasChevron={false}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon={Trash2}
          label={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigate('AccountDeletion')}
        />
      </ListGroup>
      <ConfirmationDialog
        isVisible={isConfirmingSignOut}
        icon={LogOut}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('common.signOut')}
        onConfirm={session.signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </View>
  );
}
