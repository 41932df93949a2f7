import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Appearance, Slot } from '../../../avatar/appearance';
import { type AvatarCatalog, getItem } from '../../../avatar/catalog';
import AppText from '../../components/AppText';
import ItemImage from '../../components/avatar/ItemImage';
import Touchable from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { createThemedStyles } from '../../theme';
import type { EditorTab } from './editorTabs';

const SLOTS_FROM_TOP: Slot[] = [
  'hat',
  'accessory',
  'set',
  'top',
  'bottom',
  'shoes',
];

type Props = {
  catalog: AvatarCatalog;
  appearance: Appearance;
  tab: EditorTab;
  onTabChange: (slot: Slot) => void;
};

export default function EquippedItems({
  catalog,
  appearance,
  tab,
  onTabChange,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const items = SLOTS_FROM_TOP.flatMap(
    slot => appearance.equipped[slot] ?? [],
  ).map(itemId => getItem(catalog, itemId));
  return (
    <View style={styles.column}>
      <AppText variant="tab" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t('avatar.wearing')}
      </AppText>
      <ScrollView
        showsVerticalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {items.map(item => (
          <Touchable
            key={item.slot}
            aria-label={t('avatar.wearingItem', { name: item.name[language] })}
            onPress={() => onTabChange(item.slot)}
            style={[styles.item, item.slot === tab && styles.activeItem]}
          >
            <ItemImage
              itemId={item.id}
              frame={appearance.body.frame}
              size={34}
            />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, scheme, spacing }) => ({
  column: { maxHeight: '100%', alignItems: 'center', gap: 6 },
  list: { flexGrow: 0 },
  listContent: { gap: spacing.sm },
  item: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.button,
    backgroundColor: scheme === 'dark' ? colors.controlBorder : colors.surface,
  },
  activeItem: { borderColor: colors.primaryText },
}));
