import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radii, useMemberBackdrop } from '../theme';
import AvatarImage from './AvatarImage';

type Props = {
  member: { id: string; avatar_hash: string | null };
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export default function MemberPortrait({
  member,
  size = 48,
  style,
}: Props): ReactElement {
  const backgroundColor = useMemberBackdrop(member.id);
  return (
    <AvatarImage
      avatarHash={member.avatar_hash}
      variant="portrait"
      style={[
        styles.portrait,
        { width: size, height: size, backgroundColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  portrait: { borderRadius: radii.pill, overflow: 'hidden' },
});
