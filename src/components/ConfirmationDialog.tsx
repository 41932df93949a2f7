import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import FieldError from './FieldError';
import IconTile from './IconTile';
import ModalOverlay from './ModalOverlay';
import OverlayScrollView from './OverlayScrollView';

type Props = {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
  isPending?: boolean;
  /** The failure of the confirmed action. A toast would be drawn under the dialog. */
  error?: string | null;
  children?: ReactNode;
};

export default function ConfirmationDialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  onHidden,
  isPending = false,
  error,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  // The buttons stay mounted during the exit animation, where a second press must not act.
  function confirmIfVisible(): void {
    if (isVisible) {
      onConfirm();
    }
  }

  return (
    <ModalOverlay
      isVisible={isVisible}
      position="center"
      onClose={onCancel}
      onHidden={onHidden}
    >
      <View style={styles.dialog}>
        <OverlayScrollView contentStyle={styles.content}>
          <View style={styles.summary}>
            {icon && <IconTile icon={icon} size={52} isRound />}
            <AppText role="heading" variant="header" align="center">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary" align="center">
                {message}
              </AppText>
            )}
          </View>
          {children}
          <FieldError message={error} />
          <ButtonRow>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              isDisabled={isPending}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              isPending={isPending}
              onPress={confirmIfVisible}
            />
          </ButtonRow>
        </OverlayScrollView>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '86%',
    maxWidth: 400,
    marginBottom: 64,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: 22 },
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
}));
