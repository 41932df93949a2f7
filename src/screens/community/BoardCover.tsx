import type { ComponentType, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { BoardId } from '../../api/community';
import { radii } from '../../theme';
import CafesCover from './covers/CafesCover';
import CookingCover from './covers/CookingCover';
import EntertainmentCover from './covers/EntertainmentCover';
import IntroductionsCover from './covers/IntroductionsCover';
import OutdoorsCover from './covers/OutdoorsCover';
import PetsCover from './covers/PetsCover';
import RelationshipsCover from './covers/RelationshipsCover';
import TravelCover from './covers/TravelCover';

const COVERS: Record<BoardId, ComponentType> = {
  introductions: IntroductionsCover,
  cooking: CookingCover,
  outdoors: OutdoorsCover,
  cafes: CafesCover,
  entertainment: EntertainmentCover,
  pets: PetsCover,
  travel: TravelCover,
  relationships: RelationshipsCover,
};

export const BOARD_IDS = Object.keys(COVERS) as BoardId[];

type Props = { board: BoardId; style?: StyleProp<ViewStyle> };

export default function BoardCover({ board, style }: Props): ReactElement {
  const Cover = COVERS[board];
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 240 136"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Cover />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 240 / 136,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
});
