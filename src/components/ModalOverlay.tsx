import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, spacing, useTheme } from '../theme';

type Props = {
  isVisible: boolean;
  position: 'bottom' | 'center';
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called after the exit animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
  children: ReactNode;
};

export default function ModalOverlay({
  isVisible,
  position,
  onClose,
  onHidden,
  children,
}: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isSliding = position === 'bottom' && !isMotionReduced;
  const duration = position === 'bottom' ? durations.sheet : durations.select;
  return (
    <Modal
      isVisible={isVisible}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.scrim}
      backdropOpacity={scheme === 'dark' ? 0.6 : 0.4}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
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
          { marginTop: insets.top + spacing.xl },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
