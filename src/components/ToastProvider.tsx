import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../context/useRequiredContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { type Feature, translateError } from '../i18n/translateError';
import { createThemedStyles, durations, useTheme } from '../theme';
import AppText from './AppText';

const TOAST_DURATION_MS = 4000;

type Toast = { message: string; isError: boolean };

type ToastControls = {
  showToast: (message: string) => void;
  /** Shows `translateError(error, feature)`. */
  showErrorToast: (error: unknown, feature?: Feature) => void;
};

const ToastContext = createContext<ToastControls | null>(null);
ToastContext.displayName = 'ToastContext';

export default function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: message => setToast({ message, isError: false }),
      showErrorToast: (error, feature) =>
        setToast({ message: translateError(error, feature), isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <ToastView key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext);
}

function ToastView({ message, isError }: Toast): ReactElement {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const Icon = isError ? CircleAlert : CircleCheck;
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.select)}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <View accessible role="alert" style={styles.toast}>
        <Icon size={18} color={colors.onInverseSurface} />
        <AppText variant="chip" color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));
