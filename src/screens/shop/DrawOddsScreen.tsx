import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { getItem } from '../../../avatar/catalog';
import AppText from '../../components/AppText';
import ItemThumbnail from '../../components/avatar/ItemThumbnail';
import Card from '../../components/Card';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useLanguage } from '../../i18n';
import { createThemedStyles } from '../../theme';
import { formatTileName } from './items/formatTileName';
import RarityLabel from './items/RarityLabel';
import { type ShopData, useShopData } from './useShopData';

const ITEM_DECIMAL_COUNT = 3;
const MAX_COLUMN_FONT_SCALE = 1.3;

export default function DrawOddsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useShopData();
  return (
    <Screen header={<ScreenHeader title={t('shop.odds.title')} />}>
      <QueryContent query={query}>
        {data => <OddsList data={data} />}
      </QueryContent>
    </Screen>
  );
}

function OddsList({
  data: { shop, catalog, avatar },
}: {
  data: ShopData;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const sections = [...shop.odds]
    .reverse()
    .map(odds => ({ ...odds, key: odds.rarity, data: odds.items }));

  const header = (
    <View style={styles.header}>
      <Card hasPadding={false} style={styles.summary}>
        <ColumnTitles />
        {sections.map(odds => (
          <OddsRow
            key={odds.rarity}
            name={t(`avatar.rarities.${odds.rarity}`)}
            odds={odds}
            decimalCount={0}
          >
            <RarityLabel rarity={odds.rarity} size="large" />
          </OddsRow>
        ))}
      </Card>
      {(['guarantee', 'intro', 'featured', 'rounding'] as const).map(key => (
        <AppText key={key} variant="secondary" color="textSecondary">
          {t(`shop.odds.${key}`)}
        </AppText>
      ))}
    </View>
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      windowSize={5}
      keyExtractor={({ item_id }) => item_id}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <ColumnTitles>
            <RarityLabel rarity={section.rarity} />
            <AppText variant="tab" color="textSecondary">
              {t('shop.odds.itemCount', { count: section.data.length })}
            </AppText>
          </ColumnTitles>
        </View>
      )}
      renderItem={({ item: odds }) => {
        const name = getItem(catalog, odds.item_id).name[language];
        return (
          <OddsRow name={name} odds={odds} decimalCount={ITEM_DECIMAL_COUNT}>
            <ItemThumbnail
              itemId={odds.item_id}
              frame={avatar.body.frame}
              size={34}
            />
            <AppText variant="secondary" style={styles.name}>
              {formatTileName(name)}
            </AppText>
          </OddsRow>
        );
      }}
    />
  );
}

function ColumnTitles({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={[styles.subject, styles.titleSubject]}>{children}</View>
      {(['regular', 'guaranteed'] as const).map(key => (
        <AppText
          key={key}
          variant="tab"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={styles.column}
        >
          {t(`shop.odds.${key}`)}
        </AppText>
      ))}
    </View>
  );
}

type OddsRowProps = {
  name: string;
  odds: { probability: number; guaranteed_probability: number };
  decimalCount: number;
  children: ReactNode;
};

function OddsRow({
  name,
  odds,
  decimalCount,
  children,
}: OddsRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [regular, guaranteed] = [
    odds.probability,
    odds.guaranteed_probability,
  ].map(probability =>
    probability === 0 ? '0%' : `${(probability * 100).toFixed(decimalCount)}%`,
  );
  return (
    <View
      accessible
      aria-label={t('shop.odds.rowLabel', { name, regular, guaranteed })}
      style={styles.row}
    >
      <View style={styles.subject}>{children}</View>
      <AppText
        variant="chip"
        font="semibold"
        align="right"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        style={styles.column}
      >
        {regular}
      </AppText>
      <AppText
        variant="chip"
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        style={styles.column}
      >
        {guaranteed}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  summary: { paddingVertical: spacing.sm, marginBottom: spacing.xs },
  sectionHeader: { paddingVertical: spacing.xs, backgroundColor: colors.fill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  subject: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
  },
  titleSubject: { flexWrap: 'wrap' },
  column: { minWidth: 64, fontVariant: ['tabular-nums'] },
  name: { flex: 1, minWidth: 0 },
}));
