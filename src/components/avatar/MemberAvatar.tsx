import type { ReactElement } from 'react';
import { useMemberAvatar } from '../../api/avatars';
import AvatarPlaceholder from './AvatarPlaceholder';
import LiveAvatar, { type LiveAvatarProps } from './LiveAvatar';

type Props = Omit<LiveAvatarProps, 'appearance'> & { memberId: string };

export default function MemberAvatar({
  memberId,
  ...avatarProps
}: Props): ReactElement {
  const { data, isError, isFetching, refetch } = useMemberAvatar(memberId);
  if (!data) {
    return (
      <AvatarPlaceholder
        crop={avatarProps.crop}
        height={avatarProps.height}
        onRetry={isError && !isFetching ? refetch : undefined}
      />
    );
  }
  return <LiveAvatar key={memberId} appearance={data} {...avatarProps} />;
}
