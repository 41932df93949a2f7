import type {
  ApiDriver,
  SignedInAccount,
} from '../../dev/routes/api-driver.ts';

export type AccountKind =
  | 'signed out'
  | 'unregistered'
  | 'unverified'
  | 'verified'
  | 'suspended'
  | 'removed'
  | 'deleted'
  | 'moderator';

async function applyAction(
  api: ApiDriver,
  member: SignedInAccount,
  action: object,
) {
  await api.callRoute('POST /moderation/members/{id}/actions', {
    as: await api.createModerator(),
    path: { id: member.id },
    body: { reason: 'harassment', ...action },
  });
  return member;
}

export function suspendMember(api: ApiDriver, member: SignedInAccount) {
  return applyAction(api, member, { type: 'suspend', day_count: 7 });
}

export function removeMember(api: ApiDriver, member: SignedInAccount) {
  return applyAction(api, member, { type: 'remove' });
}

export async function deleteMember(api: ApiDriver, member: SignedInAccount) {
  await api.callRoute('DELETE /me', { as: member });
  return member;
}

/** A restricted account holds the token that it got while it was active. */
export const ACCOUNT_FACTORIES: Record<
  AccountKind,
  (api: ApiDriver) => Promise<SignedInAccount | undefined>
> = {
  'signed out': async () => undefined,
  unregistered: api => api.createUnregisteredAccount(),
  unverified: api => api.createMember({ is_verified: false }),
  verified: api => api.createMember(),
  suspended: async api => suspendMember(api, await api.createMember()),
  removed: async api => removeMember(api, await api.createMember()),
  deleted: async api => deleteMember(api, await api.createMember()),
  moderator: api => api.createModerator(),
};

export const ACCOUNT_KINDS = Object.keys(ACCOUNT_FACTORIES) as AccountKind[];
