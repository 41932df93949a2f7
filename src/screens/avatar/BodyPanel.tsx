import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BUILDS, FRAMES } from '../../../avatar/appearance';
import SegmentedTabs from '../../components/SegmentedTabs';
import { spacing } from '../../theme';
import { switchFrame, updateBody } from './editAppearance';
import type { PanelProps } from './editorTabs';
import OptionGrid from './OptionGrid';
import OptionTile from './OptionTile';
import PaletteRow from './PaletteRow';

export default function BodyPanel(props: PanelProps): ReactElement {
  const { catalog, appearance, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <PaletteRow {...props} palette="skin" />
      <OptionGrid>
        <View style={styles.frames}>
          <SegmentedTabs
            options={FRAMES.map(frame => ({
              value: frame,
              label: t(`avatar.frames.${frame}`),
            }))}
            value={appearance.body.frame}
            onChange={frame =>
              onChange(switchFrame(catalog, appearance, frame))
            }
          />
        </View>
        {BUILDS.map(build => (
          <OptionTile
            key={build}
            label={t(`avatar.builds.${build}`)}
            caption={t(`avatar.builds.${build}`)}
            imagePath={`options/build/${build}`}
            frame={appearance.body.frame}
            isSelected={appearance.body.build === build}
            onPress={() => onChange(updateBody(appearance, { build }))}
          />
        ))}
      </OptionGrid>
    </>
  );
}

const styles = StyleSheet.create({
  frames: { width: '100%', marginBottom: spacing.xs },
});
