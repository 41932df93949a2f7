import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';
import { THEMES } from '../../../theme';

const WIDTH = 346;
const HEIGHT = 218;
const FIELD_HEIGHT = 37;
// The card depicts paper, so it keeps the light colors in the dark theme.
const { backdrops, colors, fonts, rarity } = THEMES.light;

const FIELDS = [
  {
    x: 12,
    y: 14,
    width: 206,
    label: 'requiredFields.documentType',
    value: 'documentType',
  },
  {
    x: 12,
    y: 114,
    width: 92,
    label: 'requiredFields.birthDate',
    value: 'birthDate',
  },
  {
    x: 116,
    y: 114,
    width: 102,
    label: 'requiredFields.issuer',
    value: 'issuer',
  },
  {
    x: 12,
    y: 166,
    width: 206,
    label: 'sample.expiryLabel',
    value: 'expiryDate',
  },
] as const;

/** A fictitious ID with the required fields outlined and the rest masked. */
export default function SampleDocument(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('verification.guide.sampleLabel')}
      style={styles.card}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} rx={14} fill={backdrops.sky} />
        {FIELDS.map(({ x, y, width, label, value }, index) => (
          <Fragment key={value}>
            <Rect
              x={x}
              y={y}
              width={width}
              height={FIELD_HEIGHT}
              rx={6}
              fill={colors.backdropHighlight}
              stroke={colors.success}
              strokeWidth={1.2}
            />
            <Text
              x={x + 9}
              y={y + 13}
              {...fonts.regular}
              fontSize={9}
              fill={colors.textSecondary}
            >
              {t(`verification.${label}`)}
            </Text>
            <Text
              x={x + 9}
              y={y + 29}
              {...fonts.medium}
              fontSize={13}
              fill={colors.text}
            >
              {t(`verification.sample.${value}`)}
            </Text>
            <Circle
              cx={x + width - 4}
              cy={y + 3}
              r={10}
              fill={colors.success}
            />
            <Text
              x={x + width - 4}
              y={y + 7}
              {...fonts.semibold}
              fontSize={12}
              textAnchor="middle"
              fill={colors.onPrimary}
            >
              {index + 1}
            </Text>
          </Fragment>
        ))}
        <Text
          x={21}
          y={69}
          {...fonts.regular}
          fontSize={9}
          fill={colors.textSecondary}
        >
          {t('verification.sample.address')}
        </Text>
        <Rect x={20} y={74} width={190} height={24} fill={colors.scrim} />
        <Rect x={242} y={27} width={86} height={112} fill={colors.scrim} />
        <G transform="rotate(-8 283 183)">
          <Rect
            x={238}
            y={167}
            width={90}
            height={32}
            rx={4}
            fill="none"
            stroke={rarity.rare}
            strokeWidth={2}
          />
          <Text
            x={283}
            y={188}
            {...fonts.semibold}
            fontSize={14}
            textAnchor="middle"
            fill={rarity.rare}
          >
            {t('verification.sample.stamp')}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    aspectRatio: WIDTH / HEIGHT,
  },
});
