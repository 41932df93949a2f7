import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, spacing, useTheme } from '../theme';

const SCRIM_OPACITIES = { light: 0.4, dark: 0.6 };

type Props = {
  isVisible: boolean;
  /** `fill` covers the whole window with an opaque scrim; its content pads the safe areas. */
  position: 'bottom' | 'center' | 'fill';
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called once the modal is dismissed. iOS cannot present another modal before then. */
  onHidden?: () => void;
  /**
   * Renders in the parent view instead of a native modal. Required in an overlay route: iOS
   * refuses to present a modal from a route whose own presentation is in progress.
   */
  isInline?: boolean;
  children: ReactNode;
};

/** A native modal covers every screen, so it is suspended while another screen is focused. */
export default function ModalOverlay({
  isVisible,
  position,
  onClose,
  onHidden,
  isInline = false,
  children,
}: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isSuspended = !useIsFocused() && !isInline;
  const wasOpenWhileSuspended = useRef(false);
  const isMotionReduced = useReducedMotion();
  const isFilling = position === 'fill';
  const isSliding = position === 'bottom' && !isMotionReduced;
  const duration = position === 'bottom' ? durations.sheet : durations.select;
  // `onModalHide` precedes the native dismissal, which only iOS reports, through `onDismiss`.
  const hiddenEventName =
    Platform.OS === 'ios' && !isInline ? 'onDismiss' : 'onModalHide';

  // An overlay that closes while suspended has no dismissal, so it reports on resuming.
  useEffect(() => {
    if (isSuspended) {
      wasOpenWhileSuspended.current ||= isVisible;
    } else if (wasOpenWhileSuspended.current) {
      wasOpenWhileSuspended.current = false;
      if (!isVisible) {
        onHidden?.();
      }
    }
  }, [isSuspended, isVisible, onHidden]);

  function reportIfClosed(): void {
    if (!isVisible && !wasOpenWhileSuspended.current) {
      onHidden?.();
    }
  }

  return (
    <Modal
      isVisible={isVisible && !isSuspended}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      customBackdrop={
        // The default backdrop is an unlabeled screen reader element.
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.scrim, { backgroundColor: colors.scrim }]}
        />
      }
      backdropOpacity={isFilling ? 1 : SCRIM_OPACITIES[scheme]}
      onBackButtonPress={onClose}
      {...{ [hiddenEventName]: reportIfClosed }}
      coverScreen={!isInline}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[
          styles.container,
          styles[position],
          !isFilling && { marginTop: insets.top + spacing.xl },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  scrim: { flex: 1 },
  container: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  fill: { pointerEvents: 'auto' },
});
