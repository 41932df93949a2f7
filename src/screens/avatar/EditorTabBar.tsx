import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { createThemedStyles } from '../../theme';
import { EDITOR_TABS, type EditorTab } from './editorTabs';

type Props = { value: EditorTab; onChange: (tab: EditorTab) => void };

export default function EditorTabBar({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const [centers, setCenters] = useState<Partial<Record<EditorTab, number>>>(
    {},
  );
  const selectedCenter = centers[value] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedCenter - width / 2),
    });
  }, [selectedCenter, width]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {EDITOR_TABS.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === value}
            feedback="fade"
            onPress={() => onChange(tab)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenters(previous => ({
                ...previous,
                [tab]: layout.x + layout.width / 2,
              }))
            }
            style={styles.tab}
          >
            <AppText
              font={tab === value ? 'semibold' : 'medium'}
              color={tab === value ? 'primaryText' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {t(`avatar.tabs.${tab}`)}
            </AppText>
            {tab === value && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { paddingHorizontal: spacing.sm },
  tab: {
    minWidth: 44,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
  },
  indicator: {
    position: 'absolute',
    right: 10,
    bottom: 0,
    left: 10,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryText,
  },
}));
