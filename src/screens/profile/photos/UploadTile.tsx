import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import ProgressTrack from '../../../components/ProgressTrack';
import { createThemedStyles } from '../../../theme';

type Props = { uri: string; progress: number; hasFailed: boolean };

export default function UploadTile({
  uri,
  progress,
  hasFailed,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <Image source={{ uri }} style={[StyleSheet.absoluteFill, styles.image]} />
      {hasFailed ? (
        <IconTile icon={CircleAlert} size={40} isRound />
      ) : (
        <ProgressTrack
          value={Math.round(progress * 100)}
          max={100}
          accessibilityLabel={t('profile.photos.uploading')}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  image: { opacity: 0.4 },
  progress: { width: '70%' },
}));
