import { ACCOUNT_KINDS, type AccountKind } from './accounts.ts';

const MEMBERS: AccountKind[] = ['unverified', 'verified'];
export const ACTIVE_ACCOUNTS: AccountKind[] = [
  ...MEMBERS,
  'unregistered',
  'moderator',
];

/** Who may call each route. Everyone else gets 401 or 403. */
const AUDIENCES: { kinds: AccountKind[]; routes: string[] }[] = [
  {
    kinds: ACCOUNT_KINDS,
    routes: [
      'GET /health/live',
      'GET /health/ready',
      'GET /catalog',
      'GET /legal-documents/{document}',
      'POST /auth/codes',
      'POST /auth/tokens',
      'POST /auth/tokens/refresh',
      'GET /avatar-catalog',
      'GET /avatar-images/{avatar_hash}/{variant}',
      'GET /avatar-art/{version}/{frame}/parts/{kind}/{slug}',
      'GET /avatar-art/{version}/{frame}/items/{item_id}',
      'GET /avatar-art/{version}/{frame}/options/{kind}/{slug}',
    ],
  },
  // A restricted account can only read its status, appeal, sign out and delete itself.
  {
    kinds: [...ACTIVE_ACCOUNTS, 'suspended', 'removed'],
    routes: ['GET /me', 'GET /me/support-requests', 'DELETE /auth/session'],
  },
  {
    kinds: [...MEMBERS, 'unregistered', 'suspended', 'removed'],
    routes: ['POST /me/support-requests', 'DELETE /me'],
  },
  {
    kinds: ACTIVE_ACCOUNTS,
    routes: [
      // Only an unregistered account gets further than a 409.
      'POST /me',
      'GET /me/preferences',
      'PATCH /me/preferences',
      'PUT /me/device',
      'GET /notifications',
      'GET /notifications/unread-count',
      'POST /notifications/read',
    ],
  },
  {
    kinds: MEMBERS,
    routes: [
      'PUT /me/identifier',
      'GET /me/sessions',
      'DELETE /me/sessions/{id}',
      'DELETE /me/other-sessions',
      'GET /me/export',
      'GET /me/profile',
      'PATCH /me/profile',
      'GET /me/photos',
      'POST /me/photos',
      'DELETE /me/photos/{id}',
      'GET /me/verification',
      'POST /me/verification',
      'GET /me/warnings',
      'PUT /me/warnings/{id}/acknowledgment',

      'PUT /me/avatar',
      'GET /me/outfits',
      'PUT /me/outfits/{index}',
      'DELETE /me/outfits/{index}',
      'GET /me/inventory',
      'GET /me/wallet',
      'POST /me/wallet/daily-bonus',
      'GET /shop',
      'GET /shop/history',
      'GET /shop/spending',
      'PUT /shop/spending/limit',
      'POST /shop/reservations',
      'DELETE /shop/reservations',
      'POST /shop/purchases',
      'POST /shop/draws',
      'POST /shop/recycles',
      'POST /shop/exchanges',
      'GET /shop/operations/{idempotency_key}',

      'POST /search',
      'POST /search/count',
      'GET /members/{id}',
      'GET /members/{id}/avatar',
      'GET /photos/{id}',
      'GET /favorites',
      'PUT /favorites/{member_id}',
      'DELETE /favorites/{member_id}',

      'GET /friend-requests',
      'GET /friend-requests/counts',
      'GET /relationships/{member_id}',
      'POST /relationships/{member_id}/request',
      'POST /relationships/{member_id}/approve',
      'POST /relationships/{member_id}/decline',
      'POST /relationships/{member_id}/cancel',
      'POST /relationships/{member_id}/decline-proposal',
      'POST /relationships/{member_id}/withdraw-proposal',
      'POST /relationships/{member_id}/step-back',
      'POST /relationships/{member_id}/unfriend',

      'GET /conversations',
      'GET /conversations/unread-count',
      'GET /conversations/{id}',
      'PATCH /conversations/{id}',
      'GET /conversations/{id}/messages',

      'GET /boards',
      'GET /posts',
      'GET /posts/{id}',
      'DELETE /posts/{id}',
      'GET /posts/{id}/replies',
      'DELETE /replies/{id}',

      'GET /blocks',
      'PUT /blocks/{member_id}',
      'DELETE /blocks/{member_id}',
      'GET /ended-connections',
      'POST /reports',
    ],
  },
  // Until the age is verified, a member cannot post, reply, or propose or accept a stage.
  {
    kinds: ['verified'],
    routes: [
      'POST /posts',
      'POST /posts/{id}/replies',
      'POST /relationships/{member_id}/propose',
      'POST /relationships/{member_id}/accept-proposal',
    ],
  },
  {
    kinds: ['moderator'],
    routes: [
      'GET /moderation/queues',
      'PUT /moderation/claims',
      'POST /moderation/queue-items/{id}/decision',
      'GET /moderation/queue-items/{id}/image',
      'GET /moderation/reports/{id}/snapshot',
      'POST /moderation/member-lookup',
      'GET /moderation/members/{id}',
      'GET /moderation/members/{id}/queue-items',
      'POST /moderation/members/{id}/actions',
      'POST /moderation/members/{id}/notes',
      'GET /moderation/watch-list',
      'PUT /moderation/watch-list/{id}',
      'DELETE /moderation/watch-list/{id}',
      'GET /moderation/audit-log',
    ],
  },
];

export const ROUTE_AUDIENCES = new Map(
  AUDIENCES.flatMap(({ kinds, routes }) => routes.map(name => [name, kinds])),
);

export function isRefusal(status: number) {
  return status === 401 || status === 403;
}
