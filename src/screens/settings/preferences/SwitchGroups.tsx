import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Preferences } from '../../../api/preferences';
import ListGroup from '../../../components/ListGroup';
import NotificationPermissionNotice from '../../../components/NotificationPermissionNotice';
import { spacing } from '../../../theme';
import PreferenceSwitch, { type SwitchName } from './PreferenceSwitch';

type SwitchDefinition = { name: SwitchName; icon: LucideIcon };

const PRIVACY_SWITCHES: SwitchDefinition[] = [
  { name: 'is_paused', icon: CirclePause },
  { name: 'accepts_verified_requests_only', icon: BadgeCheck },
  { name: 'sends_read_marks', icon: CheckCheck },
  { name: 'sends_typing_indicator', icon: MessageCircleMore },
];

const NOTIFICATION_SWITCHES: SwitchDefinition[] = [
  { name: 'notifies_messages', icon: MessageCircle },
  { name: 'shows_message_previews', icon: MessageSquareText },
  { name: 'notifies_relationships', icon: HeartHandshake },
  { name: 'notifies_community', icon: UsersRound },
  { name: 'notifies_reviews', icon: ClipboardCheck },
];

type Props = { preferences: Preferences };

export default function SwitchGroups({ preferences }: Props): ReactElement {
  const { t } = useTranslation();

  function renderSwitch({ name, icon }: SwitchDefinition): ReactElement {
    return (
      <PreferenceSwitch
        key={name}
        name={name}
        icon={icon}
        value={preferences[name]}
      />
    );
  }

  return (
    <>
      <ListGroup title={t('settings.privacy')}>
        {PRIVACY_SWITCHES.map(renderSwitch)}
      </ListGroup>
      <View>
        <ListGroup title={t('settings.notifications')}>
          {NOTIFICATION_SWITCHES.map(renderSwitch)}
        </ListGroup>
        <View style={styles.permissionNotice}>
          <NotificationPermissionNotice explainsDenial />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The notice has the screen's gutter as its own margin.
  permissionNotice: { marginHorizontal: -spacing.lg },
});
