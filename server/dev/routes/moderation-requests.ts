import {
  fileReport,
  type RequestFactories,
  type RequestFactory,
  uploadPhoto,
} from './request-context.ts';

const createMemberRequest: RequestFactory = ({ member }) => ({
  path: { id: member.id },
});

export const MODERATION_REQUESTS: RequestFactories = {
  'PUT /moderation/claims': async ({ api }) => {
    await uploadPhoto(api, await api.createMember());
    return { body: { queue: 'photos' } };
  },
  'GET /moderation/queue-items/{id}/image': async ({ api }) => ({
    path: { id: (await uploadPhoto(api, await api.createMember())).id },
  }),
  'POST /moderation/queue-items/{id}/decision': async ({ api }) => ({
    path: { id: (await uploadPhoto(api, await api.createMember())).id },
    body: { queue: 'photos', verdict: { review: 'approved' } },
  }),
  'GET /moderation/reports/{id}/snapshot': async ({ api, member }) => ({
    path: {
      id: await fileReport(api, await api.createMember(), {
        target_kind: 'profile',
        target_ref: member.id,
      }),
    },
  }),

  'POST /moderation/member-lookup': () => ({ body: { text: 'M1' } }),
  'GET /moderation/members/{id}': createMemberRequest,
  'GET /moderation/members/{id}/queue-items': createMemberRequest,
  'POST /moderation/members/{id}/actions': async ({ api }) => ({
    path: { id: (await api.createMember()).id },
    body: { type: 'suspend', day_count: 7, reason: 'spam' },
  }),
  'POST /moderation/members/{id}/notes': ({ member }) => ({
    path: { id: member.id },
    body: { note: 'Checked.' },
  }),
  'PUT /moderation/watch-list/{id}': createMemberRequest,
  'DELETE /moderation/watch-list/{id}': createMemberRequest,
};
