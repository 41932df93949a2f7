import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  applyFeature,
  FEATURE_KINDS,
  type FeatureKind,
  listFeatures,
  MAX_DETAIL_COUNT,
  type PaletteName,
} from '../../../avatar/appearance';
import Chip from '../../components/Chip';
import { useToast } from '../../components/ToastProvider';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import { updateBody } from './editAppearance';
import type { PanelProps } from './editorTabs';
import OptionGrid from './OptionGrid';
import OptionTile from './OptionTile';
import PaletteRow from './PaletteRow';
import { usePartPrefetch } from './usePartPrefetch';

const PALETTE_BY_KIND: Record<FeatureKind, PaletteName> = {
  face: 'skin',
  eyes: 'eye',
  brows: 'hair',
  nose: 'skin',
  mouth: 'lip',
  facial_hair: 'hair',
  detail: 'lip',
};

export default function FacePanel(props: PanelProps): ReactElement {
  const { catalog, appearance, onChange } = props;
  const { body } = appearance;
  const { t } = useTranslation();
  const language = useLanguage();
  const { showToast } = useToast();
  const [kind, setKind] = useState<FeatureKind>('face');
  const features = catalog.features[kind];
  const selectedSlugs = listFeatures(body)
    .filter(feature => feature.kind === kind)
    .map(({ slug }) => slug);
  usePartPrefetch(
    catalog.version,
    body.frame,
    features.map(({ slug }) => `${kind}/${slug}`),
  );

  function selectFeature(slug: string): void {
    const changedBody =
      kind === 'detail'
        ? { ...body, details: toggleItem(body.details, slug) }
        : applyFeature(body, { kind, slug });
    if (changedBody.details.length > MAX_DETAIL_COUNT) {
      showToast(t('avatar.detailLimit', { limit: MAX_DETAIL_COUNT }));
    } else {
      onChange(updateBody(appearance, changedBody));
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.kinds}
        contentContainerStyle={styles.kindsContent}
      >
        {FEATURE_KINDS.map(option => (
          <Chip
            key={option}
            label={t(`avatar.features.${option}`)}
            variant={option === kind ? 'solid' : 'outlined'}
            onPress={() => setKind(option)}
          />
        ))}
      </ScrollView>
      <PaletteRow {...props} palette={PALETTE_BY_KIND[kind]} />
      <OptionGrid key={kind}>
        {(kind === 'facial_hair' || kind === 'detail') && (
          <OptionTile
            label={t('avatar.none')}
            caption={t('avatar.none')}
            frame={body.frame}
            isSelected={selectedSlugs.length === 0}
            onPress={() =>
              onChange(
                updateBody(
                  appearance,
                  kind === 'detail' ? { details: [] } : { facial_hair: null },
                ),
              )
            }
          />
        )}
        {features.map(({ slug, name }) => (
          <OptionTile
            key={slug}
            role={kind === 'detail' ? 'checkbox' : 'radio'}
            label={name[language]}
            caption={name[language]}
            imagePath={`options/${kind}/${slug}`}
            frame={body.frame}
            isSelected={selectedSlugs.includes(slug)}
            onPress={() => selectFeature(slug)}
          />
        ))}
      </OptionGrid>
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexGrow: 0, flexShrink: 0, marginBottom: -spacing.xs },
  kindsContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
