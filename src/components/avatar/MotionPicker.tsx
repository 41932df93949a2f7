import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MOTION_CODES, type MotionCode } from '../../../avatar/motion-codes';
import { useMotionName } from '../../api/avatars';
import { useAdapters } from '../../context/AdaptersContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, useTheme } from '../../theme';
import AppText from '../AppText';
import AvatarImage from '../AvatarImage';
import SectionHeader from '../SectionHeader';
import Touchable from '../Touchable';

const MAX_WINDOW_HEIGHT_RATIO = 0.31;

type Props = {
  avatarHash: string | null;
  selectedCode: MotionCode | null | undefined;
  onSelect: (code: MotionCode) => void;
};

export default function MotionPicker({
  avatarHash,
  selectedCode,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const backdrops = Object.values(useTheme().backdrops);
  const getMotionName = useMotionName();
  const isLargeText = useIsLargeText();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  function selectMotion(code: MotionCode): void {
    haptics.triggerHaptic('impactLight');
    onSelect(code);
  }

  return (
    <View style={styles.container}>
      <SectionHeader
        title={t('avatar.motions.title')}
        trailing={
          !isLargeText && (
            <AppText variant="secondary" color="textSecondary">
              {t('avatar.motions.hint')}
            </AppText>
          )
        }
      />
      <ScrollView
        style={[styles.scroll, { maxHeight }]}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="radiogroup"
          aria-label={t('avatar.motions.title')}
          style={styles.grid}
        >
          {MOTION_CODES.map((code, index) => {
            const isSelected = code === selectedCode;
            return (
              <Touchable
                key={code}
                role="radio"
                aria-checked={isSelected}
                aria-label={getMotionName(code)}
                onPress={() => selectMotion(code)}
                style={styles.cell}
              >
                <View
                  style={[
                    styles.thumbnail,
                    { backgroundColor: backdrops[index % backdrops.length] },
                  ]}
                >
                  <AvatarImage
                    avatarHash={avatarHash}
                    variant={code}
                    style={styles.image}
                  />
                  {isSelected && <View style={styles.selection} />}
                </View>
                <AppText
                  variant="caption"
                  font={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'primaryText' : 'textSecondary'}
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {getMotionName(code)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { flexShrink: 1, gap: spacing.sm },
  scroll: { marginHorizontal: -3 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '20%', gap: 2, paddingHorizontal: 3 },
  thumbnail: {
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radii.button,
  },
  image: { width: '100%', height: '100%' },
  selection: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primaryText,
    borderRadius: radii.button,
  },
}));
