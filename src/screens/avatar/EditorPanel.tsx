import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import BodyPanel from './BodyPanel';
import EditorTabBar from './EditorTabBar';
import type { EditorTab, PanelProps } from './editorTabs';
import FacePanel from './FacePanel';
import OutfitsPanel from './OutfitsPanel';
import PosePanel from './PosePanel';
import SlotPanel from './SlotPanel';

const WINDOW_HEIGHT_RATIO = 0.42;
const MIN_HEIGHT = 260;

type Props = PanelProps & {
  tab: EditorTab;
  onTabChange: (tab: EditorTab) => void;
};

function renderPanel(tab: EditorTab, props: PanelProps): ReactElement {
  switch (tab) {
    case 'body':
      return <BodyPanel {...props} />;
    case 'face':
      return <FacePanel {...props} />;
    case 'pose':
      return <PosePanel {...props} />;
    case 'outfits':
      return <OutfitsPanel {...props} />;
    default:
      return <SlotPanel key={tab} slot={tab} {...props} />;
  }
}

export default function EditorPanel({
  tab,
  onTabChange,
  ...panelProps
}: Props): ReactElement {
  const styles = useStyles();
  const height = Math.max(
    MIN_HEIGHT,
    useWindowDimensions().height * WINDOW_HEIGHT_RATIO,
  );
  return (
    <View style={[styles.panel, { height }]}>
      <EditorTabBar value={tab} onChange={onTabChange} />
      {renderPanel(tab, panelProps)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
