import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../api/account';
import ActionMenuSheet from '../../../components/ActionMenuSheet';
import { useToast } from '../../../components/ToastProvider';
import { useDevicePreferences } from '../../../context/DevicePreferencesProvider';
import { useSession } from '../../../context/ServicesContext';
import { useCommands } from '../commands/CommandsProvider';
import { useConsoleNavigation } from '../consoleStack';

type Props = { isVisible: boolean; onClose: () => void };

export default function ConsoleMenu(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useConsoleNavigation();
  const session = useSession();
  const { email } = useCurrentUser();
  const { showErrorToast } = useToast();
  const { undoQueue } = useCommands();
  const { language, setLanguage } = useDevicePreferences();

  async function signOut(): Promise<void> {
    if (await undoQueue.sendAllEntries()) {
      await session.signOut();
    } else {
      showErrorToast('unsent_decisions', 'moderation');
    }
  }

  return (
    <ActionMenuSheet
      {...props}
      title={t('moderation.menu.title')}
      actions={[
        {
          label: t('moderation.lookup.title'),
          description: t('moderation.menu.lookupDescription'),
          icon: UserSearch,
          onPress: () => navigation.navigate('MemberLookup'),
        },
        {
          label: t('moderation.auditLog.title'),
          description: t('moderation.menu.auditLogDescription'),
          icon: ScrollText,
          onPress: () => navigation.navigate('AuditLog'),
        },
        {
          label: t('moderation.menu.otherLanguage'),
          icon: Languages,
          onPress: () => setLanguage(language === 'en' ? 'ja' : 'en'),
        },
        {
          label: t('common.signOut'),
          description: email ?? undefined,
          icon: LogOut,
          isDestructive: true,
          onPress: signOut,
        },
      ]}
    />
  );
}
