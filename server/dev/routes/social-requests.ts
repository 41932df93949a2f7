import type { LiveStage } from '../../src/relationships/relationships.schemas.ts';
import { createDemoProposal } from '../demo/relationships.ts';
import {
  createPartner,
  publishPost,
  publishReply,
  type RequestFactories,
  type RequestFactory,
} from './request-context.ts';

function createStageAction(stage: LiveStage, body?: object): RequestFactory {
  return async context => ({
    path: { member_id: (await createPartner(context, stage)).id },
    body,
  });
}

function createProposalAnswer(proposer: 'member' | 'partner'): RequestFactory {
  return async context => {
    const { api, member } = context;
    const partner = await createPartner(context, 'friend');
    const [from, to] =
      proposer === 'member' ? [member, partner] : [partner, member];
    const proposalId = await createDemoProposal(
      api.services,
      from.id,
      to.id,
      'special',
    );
    return {
      path: { member_id: partner.id },
      body: { proposal_id: proposalId },
    };
  };
}

const createStrangerAction: RequestFactory = async ({ api }) => ({
  path: { member_id: (await api.createMember()).id },
});

export const SOCIAL_REQUESTS: RequestFactories = {
  'POST /search': () => ({ body: { min_age: 20, tags: ['cooking'] } }),
  'POST /search/count': () => ({ body: { min_age: 20, tags: ['cooking'] } }),
  'GET /members/{id}': ({ friend }) => ({ path: { id: friend.id } }),
  'PUT /favorites/{member_id}': createStrangerAction,
  'DELETE /favorites/{member_id}': createStrangerAction,

  'GET /friend-requests': () => ({ query: { direction: 'incoming' } }),
  'GET /relationships/{member_id}': ({ friend }) => ({
    path: { member_id: friend.id },
  }),
  // A new requester each time stays below the daily limit.
  'POST /relationships/{member_id}/request': async ({ api, member }) => ({
    as: await api.createMember(),
    path: { member_id: member.id },
  }),
  'POST /relationships/{member_id}/cancel': async context => ({
    as: await createPartner(context, 'requested'),
    path: { member_id: context.member.id },
  }),
  'POST /relationships/{member_id}/approve': createStageAction('requested'),
  'POST /relationships/{member_id}/decline': createStageAction('requested'),
  'POST /relationships/{member_id}/propose': createStageAction('friend', {
    stage: 'special',
  }),
  'POST /relationships/{member_id}/accept-proposal':
    createProposalAnswer('partner'),
  'POST /relationships/{member_id}/decline-proposal':
    createProposalAnswer('partner'),
  'POST /relationships/{member_id}/withdraw-proposal':
    createProposalAnswer('member'),
  'POST /relationships/{member_id}/step-back': createStageAction('special', {
    from_stage: 'special',
  }),
  'POST /relationships/{member_id}/unfriend': createStageAction('friend'),

  'GET /conversations/{id}': ({ conversationId }) => ({
    path: { id: conversationId },
  }),
  'GET /conversations/{id}/messages': ({ conversationId }) => ({
    path: { id: conversationId },
  }),
  'PATCH /conversations/{id}': ({ conversationId }) => ({
    path: { id: conversationId },
    body: { is_muted: true },
  }),

  'POST /posts': () => ({
    body: { board: 'cooking', body: 'What is for lunch?' },
  }),
  'GET /posts/{id}': ({ postId }) => ({ path: { id: postId } }),
  'DELETE /posts/{id}': async ({ api, member }) => ({
    path: { id: (await publishPost(api, member)).id },
  }),
  'GET /posts/{id}/replies': ({ postId }) => ({ path: { id: postId } }),
  'POST /posts/{id}/replies': ({ postId }) => ({
    path: { id: postId },
    body: { body: 'Soba.' },
  }),
  'DELETE /replies/{id}': async ({ api, member, postId }) => ({
    path: { id: (await publishReply(api, member, postId)).id },
  }),

  'PUT /blocks/{member_id}': createStageAction('friend'),
  'DELETE /blocks/{member_id}': createStrangerAction,
  'POST /reports': async context => ({
    body: {
      target_kind: 'profile',
      target_ref: (await createPartner(context, 'friend')).id,
      reason: 'harassment',
    },
  }),
};
