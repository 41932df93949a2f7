import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MotionCode } from '../../avatar/motion-codes';
import { useCurrentUser } from '../api/account';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import AccentTitle from './AccentTitle';
import AppText from './AppText';
import Button from './Button';
import EmptyStateIllustration from './EmptyStateIllustration';

type Action = { label: string; onPress: () => void; icon?: LucideIcon };

type Props = {
  title: string;
  titleAccent?: string;
  message?: string;
  icon: LucideIcon;
  motion?: MotionCode;
  action?: Action;
  secondaryAction?: Action;
  /** Rendered between the message and the actions. */
  children?: ReactNode;
};

/** Does not scroll: use it as a list's `ListEmptyComponent` or in a scrollable `Screen`. */
export default function EmptyState({
  title,
  titleAccent,
  message,
  icon,
  motion = 'smile',
  action,
  secondaryAction,
  children,
}: Props): ReactElement {
  const avatarHash = useCurrentUser().avatar_hash;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <EmptyStateIllustration
        avatarHash={avatarHash}
        motion={motion}
        icon={icon}
      />
      <View style={[styles.texts, !isLargeText && styles.narrow]}>
        <AccentTitle text={title} accent={titleAccent} align="center" />
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button variant="text" size="small" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
    overflow: 'hidden',
  },
  texts: { gap: spacing.sm },
  narrow: { maxWidth: 292 },
  actions: { minWidth: 240, gap: spacing.sm },
});
