import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {
  type PhotoKind,
  type PhotoSize,
  usePhotoImage,
} from '../../api/photos';
import { useCaptureProtection } from '../../hooks/useCaptureProtection';
import { createThemedStyles, useTheme } from '../../theme';
import AppText from '../AppText';

type Props = {
  photoId: string;
  /** A face photo blocks screen capture and leaves memory with the screen. */
  kind?: PhotoKind;
  size?: PhotoSize;
  resizeMode?: 'cover' | 'contain';
  accessibilityLabel?: string;
  /** Must give the photo its size. */
  style?: StyleProp<ViewStyle>;
};

/** A member's photo, fetched with the viewer's credentials and held in memory only. */
export default function PrivatePhoto({
  photoId,
  kind = 'face',
  size = 'thumbnail',
  resizeMode = 'cover',
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { data: uri, isPending } = usePhotoImage({ id: photoId, kind }, size);
  useCaptureProtection(kind === 'face');

  function renderContent(): ReactElement {
    if (uri) {
      return (
        <Image
          accessible
          aria-label={accessibilityLabel ?? t(`profile.photoKinds.${kind}`)}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    if (isPending) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.controlBorder}
        />
      );
    }
    const Icon = uri === null ? Lock : CloudOff;
    return (
      <>
        <Icon size={20} color={colors.textSecondary} />
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.message}
        >
          {t(
            uri === null
              ? 'profile.photoUnavailable'
              : 'profile.photoLoadFailed',
          )}
        </AppText>
      </>
    );
  }

  return <View style={[styles.frame, style]}>{renderContent()}</View>;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  message: { paddingHorizontal: spacing.xs },
}));
