import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SectionList,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { getItem } from '../../../avatar/catalog';
import AppText from '../../components/AppText';
import ItemThumbnail from '../../components/avatar/ItemThumbnail';
import Card from '../../components/Card';
import ListSkeleton from '../../components/ListSkeleton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../i18n';
import { createThemedStyles, radii } from '../../theme';
import { formatTileName } from './items/formatTileName';
import RarityLabel from './items/RarityLabel';
import { type ShopData, useShopData } from './useShopData';

const ITEM_DECIMAL_COUNT = 3;
const COLUMN_WIDTH = 64;

export default function DrawOddsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useShopData();
  return (
    <Screen header={<ScreenHeader title={t('shop.odds.title')} />}>
      <QueryContent query={query} skeleton={<OddsSkeleton />}>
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

function OddsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <Skeleton height={134} radius={radii.card} />
        <Skeleton />
        <Skeleton width="70%" />
      </View>
      <ListSkeleton />
    </>
  );
}

type TableRowProps = ViewProps & { regular: ReactNode; guaranteed: ReactNode };

/** With large text, the two columns stand below `children`. */
function TableRow({
  regular,
  guaranteed,
  children,
  ...viewProps
}: TableRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const minWidth = COLUMN_WIDTH * useWindowDimensions().fontScale;
  const columnStyle = isStacked ? styles.fill : { minWidth };
  return (
    <View {...viewProps} style={styles.row}>
      <View
        style={[styles.subject, isStacked ? styles.fullWidth : styles.fill]}
      >
        {children}
      </View>
      <View style={columnStyle}>{regular}</View>
      <View style={columnStyle}>{guaranteed}</View>
    </View>
  );
}

function ColumnTitles({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [regular, guaranteed] = (['regular', 'guaranteed'] as const).map(
    key => (
      <AppText key={key} variant="tab" color="textSecondary" align="right">
        {t(`shop.odds.${key}`)}
      </AppText>
    ),
  );
  return (
    <TableRow regular={regular} guaranteed={guaranteed}>
      {children}
    </TableRow>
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
    <TableRow
      accessible
      aria-label={t('shop.odds.rowLabel', { name, regular, guaranteed })}
      regular={
        <AppText
          variant="chip"
          font="semibold"
          align="right"
          style={styles.number}
        >
          {regular}
        </AppText>
      }
      guaranteed={
        <AppText
          variant="chip"
          color="textSecondary"
          align="right"
          style={styles.number}
        >
          {guaranteed}
        </AppText>
      }
    >
      {children}
    </TableRow>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  subject: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
  number: { fontVariant: ['tabular-nums'] },
  name: { flex: 1, minWidth: 0 },
}));
