import type {
  AccessLevel,
  AuthenticatedUser,
} from '../http/access.decorator.ts';
import { ApiError } from '../http/api-error.ts';

/** Throws a 403 unless the user satisfies the level. */
export function assertAccess(
  user: AuthenticatedUser,
  level: AccessLevel,
): void {
  if (level === 'public' || level === 'account') {
    return;
  }
  if (user.status !== 'active') {
    throw new ApiError(
      403,
      `account_${user.status}`,
      `The account is ${user.status}.`,
    );
  }
  if (level === 'active_account') {
    return;
  }
  const requiredRole = level === 'moderator' ? 'moderator' : 'member';
  if (user.role !== requiredRole) {
    throw new ApiError(
      403,
      'forbidden',
      `The route requires the role ${requiredRole}.`,
    );
  }
  if (user.role === 'member' && !user.isRegistered) {
    throw new ApiError(
      403,
      'registration_required',
      'The route requires registration.',
    );
  }
  if (level === 'verified_member' && !user.isVerified) {
    throw new ApiError(
      403,
      'verification_required',
      'The route requires age verification.',
    );
  }
}
