import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type Appearance,
  listOutfitItemIds,
  serializeAppearance,
} from '../../../avatar/appearance';
import { MOTION_CODES } from '../../../avatar/motion-codes';
import { equipItem } from '../../../avatar/outfit';
import { NEUTRAL_POSE_CODE } from '../../../avatar/pose';
import {
  type OwnedItem,
  useSaveAvatar,
  type VersionedCatalog,
} from '../../api/avatars';
import Button from '../../components/Button';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import Notice from '../../components/Notice';
import { useToast } from '../../components/ToastProvider';
import { useAdapters } from '../../context/AdaptersContext';
import { spacing } from '../../theme';
import { shuffleClothes, shuffleFace } from './editAppearance';
import EditorLayout from './EditorLayout';
import EditorPanel from './EditorPanel';
import EditorPreview from './EditorPreview';
import { CROP_BY_TAB, type EditorTab } from './editorTabs';
import EquippedItems from './EquippedItems';
import { useAppearanceHistory } from './useAppearanceHistory';
import { hasItem, listWardrobeItems } from './wardrobe';

const FACE_TABS: EditorTab[] = ['body', 'face', 'hair'];

// `undefined` stands for the tab's own pose.
const PREVIEW_MOTIONS = [undefined, ...MOTION_CODES];

type Props = {
  catalog: VersionedCatalog;
  inventory: OwnedItem[];
  savedAppearance: Appearance;
  isFirstAvatar: boolean;
  tryOnItemId: string | undefined;
};

export default function AvatarEditor({
  catalog,
  inventory,
  savedAppearance,
  isFirstAvatar,
  tryOnItemId,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { showToast, showErrorToast } = useToast();
  const save = useSaveAvatar();
  const wardrobe = useMemo(
    () => listWardrobeItems(catalog, inventory),
    [catalog, inventory],
  );

  const tryOnItem = catalog.items.find(({ id }) => id === tryOnItemId);
  const { appearance, undoCount, setAppearance, undoChange } =
    useAppearanceHistory(() =>
      tryOnItem
        ? {
            current: equipItem(catalog, savedAppearance, tryOnItem),
            past: [savedAppearance],
          }
        : { current: savedAppearance, past: [] },
    );
  const [tab, setTab] = useState<EditorTab>(
    tryOnItem?.slot ?? (isFirstAvatar ? 'body' : 'top'),
  );
  const [isZoomToggled, setIsZoomToggled] = useState(false);
  const [motionIndex, setMotionIndex] = useState(0);

  const isCloseUpTab = CROP_BY_TAB[tab] === 'close_up';
  const toggledCrop = isCloseUpTab ? 'full' : 'close_up';
  const ownsOutfit = listOutfitItemIds(appearance.equipped).every(itemId =>
    hasItem(wardrobe, itemId),
  );
  const isOnlyTryingOn = !ownsOutfit && undoCount === 1;
  const isChanged =
    serializeAppearance(appearance) !== serializeAppearance(savedAppearance);

  // At sign-up, the navigator replaces this screen as soon as the avatar exists.
  useEffect(() => {
    if (save.isSuccess && !isFirstAvatar) {
      navigation.goBack();
    }
  }, [isFirstAvatar, navigation, save.isSuccess]);

  function changeAppearance(changed: Appearance): void {
    haptics.triggerHaptic('selection');
    if (changed.card_pose !== appearance.card_pose) {
      setMotionIndex(0);
    }
    setAppearance(changed);
  }

  function changeTab(selectedTab: EditorTab): void {
    setTab(selectedTab);
    setIsZoomToggled(false);
    setMotionIndex(0);
  }

  function shuffleAppearance(): void {
    changeAppearance(
      FACE_TABS.includes(tab)
        ? shuffleFace(catalog, appearance, wardrobe, Math.random)
        : shuffleClothes(appearance, wardrobe, Math.random),
    );
  }

  function saveAppearance(): void {
    save.mutate(appearance, {
      onSuccess: () => showToast(t('avatar.saved')),
      onError: error => showErrorToast(error, 'avatar'),
    });
  }

  return (
    <EditorLayout
      isFirstAvatar={isFirstAvatar}
      saveButton={
        <Button
          label={t('common.save')}
          size="small"
          isPill
          isPending={save.isPending}
          isDisabled={!ownsOutfit}
          onPress={saveAppearance}
        />
      }
    >
      {!ownsOutfit && (
        <View style={styles.notice}>
          <Notice message={t('avatar.notOwned')} />
        </View>
      )}
      <EditorPreview
        appearance={appearance}
        crop={isZoomToggled ? toggledCrop : CROP_BY_TAB[tab]}
        motion={
          PREVIEW_MOTIONS[motionIndex] ??
          (isCloseUpTab ? NEUTRAL_POSE_CODE : undefined)
        }
        canUndo={undoCount > 0}
        onUndo={undoChange}
        onShuffle={shuffleAppearance}
        onZoom={() => setIsZoomToggled(!isZoomToggled)}
        onPoseStep={step =>
          setMotionIndex(
            (motionIndex + step + PREVIEW_MOTIONS.length) %
              PREVIEW_MOTIONS.length,
          )
        }
      >
        <EquippedItems
          catalog={catalog}
          appearance={appearance}
          tab={tab}
          onTabChange={changeTab}
        />
      </EditorPreview>
      <EditorPanel
        tab={tab}
        onTabChange={changeTab}
        catalog={catalog}
        wardrobe={wardrobe}
        appearance={appearance}
        onChange={changeAppearance}
      />
      <DiscardChangesDialog
        hasChanges={
          isChanged && !isOnlyTryingOn && !isFirstAvatar && !save.isSuccess
        }
      />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
