import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Image from 'lucide-react-native/icons/image';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '../../api/notifications';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import MemberPortrait from '../../components/MemberPortrait';
import Touchable from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { findNotificationAction } from '../../navigation/notificationActions';
import { createThemedStyles, type Tone, useTheme } from '../../theme';
import { formatRelativeTime } from '../../utils/format';

const LEADING_SIZE = 44;

type Appearance = { icon: LucideIcon; tone: Tone };

const DEFAULT_APPEARANCE: Appearance = { icon: Bell, tone: 'neutral' };

/** For the kinds that have no actor to show. */
const APPEARANCES: Partial<Record<Notification['kind'], Appearance>> = {
  verification_approved: { icon: ShieldCheck, tone: 'success' },
  verification_rejected: { icon: ShieldAlert, tone: 'warning' },
  photo_approved: { icon: Image, tone: 'success' },
  photo_rejected: { icon: Image, tone: 'warning' },
  text_approved: { icon: PenLine, tone: 'success' },
  text_rejected: { icon: PenLine, tone: 'warning' },
  report_resolved: { icon: ShieldCheck, tone: 'neutral' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  support_answered: { icon: LifeBuoy, tone: 'neutral' },
};

type Props = { notification: Notification };

export default function NotificationRow({ notification }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { kind, actor, target_id, is_read, created_at } = notification;
  const text = notification.text[useLanguage()];
  const time = formatRelativeTime(created_at);
  const openTarget = findNotificationAction(kind, target_id);
  const label = [!is_read && t('notifications.unread'), text, time]
    .filter(Boolean)
    .join(', ');
  const style = [styles.row, !is_read && styles.unread];

  const content = (
    <>
      {actor ? (
        <MemberPortrait member={actor} size={LEADING_SIZE} />
      ) : (
        <IconTile
          isRound
          size={LEADING_SIZE}
          {...(APPEARANCES[kind] ?? DEFAULT_APPEARANCE)}
        />
      )}
      <View style={styles.texts}>
        <AppText font={is_read ? 'regular' : 'medium'}>{text}</AppText>
        <AppText
          variant="caption"
          color={is_read ? 'textSecondary' : 'primaryText'}
        >
          {time}
        </AppText>
      </View>
    </>
  );

  return openTarget ? (
    <Touchable aria-label={label} onPress={openTarget} style={style}>
      {content}
      <ChevronRight size={18} color={colors.textSecondary} />
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  unread: { borderColor: colors.tintBorder, backgroundColor: colors.tint },
  texts: { flex: 1, gap: 2 },
}));
