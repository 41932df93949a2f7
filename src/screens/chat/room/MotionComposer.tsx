import { useFocusEffect } from '@react-navigation/native';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import type { MotionCode } from '../../../../avatar/motion-codes';
import { useCurrentUser } from '../../../api/account';
import { useMotionName } from '../../../api/avatars';
import AppText from '../../../components/AppText';
import MotionPicker from '../../../components/avatar/MotionPicker';
import { createThemedStyles } from '../../../theme';
import ComposerRow from './ComposerRow';

type Props = {
  selectedCode: MotionCode | null;
  onSelect: (code: MotionCode) => void;
  onSend: (code: MotionCode) => void;
  onShowKeyboard: () => void;
  onClose: () => void;
};

export default function MotionComposer({
  selectedCode,
  onSelect,
  onSend,
  onShowKeyboard,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getMotionName = useMotionName();
  const avatarHash = useCurrentUser().avatar_hash;

  // Android's back button closes the picker, as it closes the keyboard.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={styles.panel}>
      <ComposerRow
        modeButton={{
          icon: KeyboardIcon,
          label: t('chat.composer.showKeyboard'),
          onPress: onShowKeyboard,
        }}
        canSend={selectedCode !== null}
        onSend={() => selectedCode && onSend(selectedCode)}
      >
        <AppText
          color={selectedCode ? 'text' : 'textSecondary'}
          style={styles.summary}
        >
          {selectedCode
            ? t('chat.composer.sendMotion', {
                name: getMotionName(selectedCode),
              })
            : t('chat.composer.pickMotion')}
        </AppText>
      </ComposerRow>
      <MotionPicker
        avatarHash={avatarHash}
        selectedCode={selectedCode}
        onSelect={onSelect}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    marginHorizontal: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
