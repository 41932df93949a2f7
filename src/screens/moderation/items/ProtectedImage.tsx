import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useItemImage } from '../../../api/moderationQueues';
import IconButton from '../../../components/IconButton';
import ModalOverlay from '../../../components/ModalOverlay';
import ZoomableView from '../../../components/photos/ZoomableView';
import QueryContent from '../../../components/QueryContent';
import Skeleton from '../../../components/Skeleton';
import { useCaptureProtection } from '../../../hooks/useCaptureProtection';
import { createThemedStyles } from '../../../theme';

type Props = { itemId: string; height: number; accessibilityLabel: string };

/** A queue item's image, held in memory only and hidden from screen capture. */
export default function ProtectedImage({
  itemId,
  height,
  accessibilityLabel,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const query = useItemImage(itemId);
  const [isEnlarged, setIsEnlarged] = useState(false);
  useCaptureProtection();

  function renderImage(uri: string): ReactElement {
    return (
      <Image
        accessible
        aria-label={accessibilityLabel}
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View style={[styles.frame, { minHeight: height }]}>
      <QueryContent query={query} skeleton={<Skeleton height={height} />}>
        {uri => (
          <>
            {renderImage(uri)}
            <IconButton
              icon={Maximize2}
              variant="surface"
              accessibilityLabel={t('moderation.review.enlarge')}
              onPress={() => setIsEnlarged(true)}
              style={styles.enlargeButton}
            />
            <ModalOverlay
              position="fill"
              isVisible={isEnlarged}
              onClose={() => setIsEnlarged(false)}
            >
              <GestureHandlerRootView style={styles.viewer}>
                <ZoomableView>{renderImage(uri)}</ZoomableView>
                <IconButton
                  icon={X}
                  accessibilityLabel={t('common.close')}
                  onPress={() => setIsEnlarged(false)}
                  style={[styles.closeButton, { marginTop: insets.top }]}
                />
              </GestureHandlerRootView>
            </ModalOverlay>
          </>
        )}
      </QueryContent>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  frame: {
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  enlargeButton: {
    ...shadows.raised,
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
  },
  viewer: { flex: 1 },
  closeButton: { position: 'absolute', top: spacing.sm, left: spacing.lg },
}));
