import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoKind, VisiblePhoto } from '../../api/photos';
import { radii } from '../../theme';
import Touchable, { type TouchableProps } from '../Touchable';
import PrivatePhoto from './PrivatePhoto';

export const TILE_ASPECT_RATIOS: Record<PhotoKind, number> = {
  sub: 4 / 3,
  face: 3 / 4,
};

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  photo: VisiblePhoto;
  /** The position among the photos of its kind, for the accessibility label. */
  index: number;
  /** Drawn over the photo. */
  children?: ReactNode;
};

/** A pressable cell of a `PhotoGrid`. */
export default function PhotoTile({
  photo,
  index,
  children,
  ...touchableProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`profile.numberedPhotos.${photo.kind}`, {
        number: index + 1,
      })}
      style={styles.tile}
      {...touchableProps}
    >
      <PrivatePhoto photoId={photo.id} kind={photo.kind} style={styles.photo} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  photo: { flex: 1, borderRadius: radii.input },
});
