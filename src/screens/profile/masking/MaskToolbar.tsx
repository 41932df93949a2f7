import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Move from 'lucide-react-native/icons/move';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { type Dispatch, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing, ThemeProvider, THEMES } from '../../../theme';
import { CANVAS_MARGIN } from './MaskCanvas';
import {
  type MaskEditorAction,
  type MaskEditorState,
  MAX_MASK_COUNT,
} from './maskEditorReducer';
import { createNudgeAction, NUDGE_NAMES } from './maskNudges';

const NUDGE_ICONS = {
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
  wider: UnfoldHorizontal,
  narrower: FoldHorizontal,
  taller: UnfoldVertical,
  shorter: FoldVertical,
};

type Props = {
  state: MaskEditorState;
  dispatch: Dispatch<MaskEditorAction>;
  onReplaceImage: () => void;
};

/** Drawn on a dark surface in both themes. */
export default function MaskToolbar({
  state: { masks, selectedIndex, history },
  dispatch,
  onReplaceImage,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [areNudgesVisible, setAreNudgesVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const hasSelection = selectedIndex !== null;
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <ThemeProvider preference="light">
          <Button
            label={t('verification.masking.add')}
            icon={SquarePlus}
            variant="surface"
            size="small"
            isPill
            isDisabled={masks.length >= MAX_MASK_COUNT}
            style={[styles.addButton, isLargeText && styles.fullWidth]}
            onPress={() => dispatch({ type: 'add' })}
          />
        </ThemeProvider>
        <ThemeProvider preference="dark">
          <IconButton
            icon={Undo2}
            accessibilityLabel={t('verification.masking.undo')}
            isDisabled={history.length === 0}
            style={styles.iconButton}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon={Trash}
            accessibilityLabel={t('verification.masking.delete')}
            isDisabled={!hasSelection}
            style={styles.iconButton}
            onPress={() =>
              hasSelection && dispatch({ type: 'delete', index: selectedIndex })
            }
          />
          <IconButton
            icon={Move}
            accessibilityLabel={t('verification.masking.adjust')}
            variant={areNudgesVisible ? 'primary' : 'neutral'}
            style={!areNudgesVisible && styles.iconButton}
            onPress={() => setAreNudgesVisible(!areNudgesVisible)}
          />
          <IconButton
            icon={Camera}
            accessibilityLabel={t('verification.masking.replace')}
            style={styles.iconButton}
            onPress={onReplaceImage}
          />
        </ThemeProvider>
      </View>
      {areNudgesVisible && (
        <ThemeProvider preference="dark">
          <View style={styles.row}>
            {NUDGE_NAMES.map(name => (
              <IconButton
                key={name}
                icon={NUDGE_ICONS[name]}
                accessibilityLabel={t(`verification.masking.actions.${name}`)}
                isDisabled={!hasSelection}
                style={[styles.iconButton, styles.nudgeButton]}
                onPress={() =>
                  hasSelection &&
                  dispatch(createNudgeAction(selectedIndex, name))
                }
              />
            ))}
          </View>
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.lg,
    paddingHorizontal: CANVAS_MARGIN,
    paddingBottom: CANVAS_MARGIN,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  addButton: { flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
  iconButton: { backgroundColor: THEMES.dark.colors.outline },
  nudgeButton: { flexGrow: 1, flexBasis: '21%' },
});
