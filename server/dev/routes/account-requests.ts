import { randomUUID } from 'node:crypto';
import { AccessTokensService } from '../../src/auth/access-tokens.service.ts';
import type { ApiDriver, Identified } from './api-driver.ts';
import {
  createEmailAddress,
  createImageForm,
  createPartner,
  type RequestFactories,
  uploadPhoto,
} from './request-context.ts';

async function requestCode(
  api: ApiDriver,
  identifier: string,
): Promise<{ identifier: string; code?: string }> {
  await api.callRoute('POST /auth/codes', { body: { identifier } });
  return { identifier, code: api.recorder.findLatestCode(identifier) };
}

export const ACCOUNT_REQUESTS: RequestFactories = {
  'GET /legal-documents/{document}': () => ({ path: { document: 'terms' } }),
  'POST /auth/codes': () => ({ body: { identifier: createEmailAddress() } }),
  'POST /auth/tokens': async ({ api }) => ({
    body: await requestCode(api, createEmailAddress()),
  }),
  'POST /auth/tokens/refresh': async ({ api, member }) => ({
    body: { refresh_token: (await api.openSession(member)).refresh_token },
  }),
  'DELETE /auth/session': async ({ api, member }) => ({
    as: await api.openSession(member),
  }),
  'DELETE /me/sessions/{id}': async ({ api, member }) => {
    const { access_token } = await api.openSession(member);
    return {
      path: {
        id: api.services.get(AccessTokensService).verifyToken(access_token).sid,
      },
    };
  },
  'DELETE /me/other-sessions': async ({ api }) => ({
    as: await api.openSession(await api.createMember()),
  }),
  'PUT /me/identifier': async ({ api }) => ({
    body: await requestCode(api, createEmailAddress()),
  }),
  'DELETE /me': async context => ({
    as: await createPartner(context, 'friend'),
  }),

  'POST /me': async ({ api }) => ({
    as: await api.createUnregisteredAccount(),
    body: {
      nickname: 'Hana',
      birth_date: '1996-04-12',
      prefecture: 'tokyo',
      purpose: 'dating',
      gender: 'female',
      tags: ['cooking', 'hiking', 'cats'],
      is_not_high_school_student: true,
      has_accepted_terms: true,
      has_accepted_privacy: true,
    },
  }),
  'PATCH /me/preferences': () => ({ body: { notifies_community: true } }),
  'PATCH /me/profile': () => ({
    body: {
      intro: 'I cook on weekends.',
      detail: { height: 160, job: 'Baker' },
    },
  }),
  'PUT /me/device': async ({ api }) => ({
    as: await api.createMember(),
    body: { token: randomUUID(), platform: 'ios' },
  }),
  'POST /me/verification': async ({ api }) => ({
    as: await api.createMember({ is_verified: false }),
    body: createImageForm({ masks: '[]' }),
  }),

  'POST /me/photos': async ({ api }) => ({
    as: await api.createMember(),
    body: createImageForm({ kind: 'face' }),
  }),
  'DELETE /me/photos/{id}': async ({ api }) => {
    const owner = await api.createMember();
    return { as: owner, path: { id: (await uploadPhoto(api, owner)).id } };
  },
  'GET /photos/{id}': async ({ api, moderator }) => {
    const { id } = await uploadPhoto(api, await api.createMember());
    await api.callRoute('POST /moderation/queue-items/{id}/decision', {
      as: moderator,
      path: { id },
      body: { queue: 'photos', verdict: { review: 'approved' } },
    });
    return { path: { id }, query: { size: 'full' } };
  },

  'POST /notifications/read': async ({ api, member }) => {
    const { items } = await api.callRoute<{ items: Identified[] }>(
      'GET /notifications',
      { as: member },
    );
    return { body: { through_id: items[0]?.id } };
  },
  'POST /me/support-requests': async ({ api }) => ({
    as: await api.createMember(),
    body: { topic: 'account', body: 'I cannot change my prefecture.' },
  }),
  'PUT /me/warnings/{id}/acknowledgment': async ({
    api,
    member,
    moderator,
  }) => {
    await api.callRoute('POST /moderation/members/{id}/actions', {
      as: moderator,
      path: { id: member.id },
      body: { type: 'warn', reason: 'spam' },
    });
    const { items } = await api.callRoute<{ items: Identified[] }>(
      'GET /me/warnings',
      { as: member },
    );
    return { path: { id: items[0]?.id ?? '' } };
  },
};
