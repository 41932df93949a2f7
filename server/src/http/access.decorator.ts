import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';

/**
 * - `account`: any signed-in account, suspended and removed ones included
 * - `active_account`: an active member, registered or not, or a moderator
 * - `member`: an active, registered member
 * - `verified_member`: a member whose age verification is approved
 */
export type AccessLevel =
  | 'public'
  | 'account'
  | 'active_account'
  | 'member'
  | 'verified_member'
  | 'moderator';

export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  role: 'member' | 'moderator';
  status: 'active' | 'suspended' | 'removed';
  isRegistered: boolean;
  isVerified: boolean;
}

export const ACCESS_LEVEL_KEY = 'accessLevel';

/** Declares who may call a route. A route without a declaration is refused. */
export function Access(level: AccessLevel): ClassDecorator & MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL_KEY, level),
    ApiExtension('x-access', level),
    ...(level === 'public' ? [] : [ApiBearerAuth()]),
  );
}

export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<{ user: AuthenticatedUser }>().user,
);
