import type { CurrentUser } from '../api/account';

export type AccountState =
  | 'signedOut'
  | 'restricted'
  | 'unregistered'
  | 'withoutAvatar'
  | 'member'
  | 'moderator';

export function getAccountState(user: CurrentUser): AccountState {
  if (user.status !== 'active') {
    return 'restricted';
  }
  if (user.role === 'moderator') {
    return 'moderator';
  }
  if (!user.is_registered) {
    return 'unregistered';
  }
  return user.avatar_hash === null ? 'withoutAvatar' : 'member';
}
