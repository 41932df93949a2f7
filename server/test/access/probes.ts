import type { RouteRequest } from '../../dev/routes/api-driver.ts';
import type {
  FactName,
  PopulatedScenario,
  ResourceName,
} from './subject-data.ts';
import {
  CHATTING,
  CONNECTED,
  ENDED,
  EVERYONE,
  MODERATOR,
  NOBODY,
  SEARCHING,
  SEEING,
  TRUSTED,
  type ViewerName,
} from './viewers.ts';

/** A request that could return the subject's data. It leaves the viewer's access as it is. */
export interface Probe {
  route: string;
  /** Tells the probes of one route apart. */
  variant?: string;
  createRequest?: (scenario: PopulatedScenario) => RouteRequest;
  /** The route's other callers get the answer for a missing resource. Default: everyone. */
  existsFor?: ViewerName[];
  /** Who finds each fact in the response. Nobody finds an unlisted fact. */
  reveals?: Partial<Record<FactName, ViewerName[]>>;
}

const createSubjectRequest: Probe['createRequest'] = ({ subject }) => ({
  path: { id: subject.id, member_id: subject.id },
});
const createConversationRequest: Probe['createRequest'] = ({
  conversationId,
}) => ({
  path: { id: conversationId },
});

function createResourceProbe(
  route: string,
  variant: ResourceName,
  existsFor: ViewerName[],
  reveals?: Probe['reveals'],
  body?: object,
): Probe {
  return {
    route,
    variant,
    existsFor,
    reveals,
    createRequest: ({ ids }) => ({ path: { id: ids[variant] }, body }),
  };
}

function createReportProbe(
  kind: string,
  variant: ResourceName,
  existsFor: ViewerName[],
): Probe {
  return {
    route: 'POST /reports',
    variant,
    existsFor,
    createRequest: ({ ids }) => ({
      body: { target_kind: kind, target_ref: ids[variant], reason: 'other' },
    }),
  };
}

const PROFILE_PROBES: Probe[] = [
  {
    route: 'POST /search',
    createRequest: () => ({ body: { min_age: 70 } }),
    reveals: { nickname: SEARCHING },
  },
  {
    route: 'GET /members/{id}',
    createRequest: createSubjectRequest,
    existsFor: SEEING,
    reveals: {
      nickname: SEEING,
      intro: SEEING,
      subPhoto: SEEING,
      job: TRUSTED,
      facePhoto: TRUSTED,
    },
  },
  {
    route: 'GET /members/{id}/avatar',
    createRequest: createSubjectRequest,
    existsFor: SEEING,
  },
  createResourceProbe('GET /photos/{id}', 'subPhoto', SEEING),
  createResourceProbe('GET /photos/{id}', 'facePhoto', TRUSTED),
  createResourceProbe('GET /photos/{id}', 'pendingPhoto', NOBODY),
  createResourceProbe('GET /photos/{id}', 'rejectedPhoto', NOBODY),
  {
    route: 'GET /photos/{id}',
    variant: 'facePhoto thumbnail',
    createRequest: ({ ids }) => ({
      path: { id: ids.facePhoto },
      query: { size: 'thumbnail' },
    }),
    existsFor: TRUSTED,
  },
  { route: 'GET /favorites', reveals: { nickname: SEEING } },
  {
    route: 'PUT /favorites/{member_id}',
    createRequest: createSubjectRequest,
    existsFor: SEEING,
  },
];

const RELATIONSHIP_PROBES: Probe[] = [
  {
    route: 'GET /relationships/{member_id}',
    createRequest: createSubjectRequest,
    existsFor: SEEING,
  },
  {
    route: 'GET /friend-requests',
    variant: 'incoming',
    createRequest: () => ({ query: { direction: 'incoming' } }),
    reveals: { nickname: ['request recipient'] },
  },
  {
    route: 'GET /friend-requests',
    variant: 'outgoing',
    createRequest: () => ({ query: { direction: 'outgoing' } }),
    reveals: { nickname: ['requester'] },
  },
  {
    route: 'GET /notifications',
    reveals: {
      nickname: [
        ...CONNECTED,
        'request recipient',
        'unfriended special friend',
      ],
    },
  },
  { route: 'GET /blocks', reveals: { nickname: ['blocker'] } },
  { route: 'GET /ended-connections', reveals: { nickname: ENDED } },
  {
    route: 'GET /me/export',
    reveals: {
      nickname: [...SEEING, 'blocker'],
      message: CHATTING,
      facePhoto: TRUSTED,
    },
  },
];

const CHAT_PROBES: Probe[] = [
  {
    route: 'GET /conversations',
    reveals: { nickname: CONNECTED, message: CHATTING },
  },
  {
    route: 'GET /conversations/{id}',
    createRequest: createConversationRequest,
    existsFor: CONNECTED,
    reveals: { nickname: CONNECTED, message: CHATTING },
  },
  {
    route: 'GET /conversations/{id}/messages',
    createRequest: createConversationRequest,
    existsFor: CONNECTED,
    reveals: { message: CHATTING, facePhoto: TRUSTED },
  },
  {
    route: 'PATCH /conversations/{id}',
    createRequest: scenario => ({
      ...createConversationRequest(scenario),
      body: { is_muted: true },
    }),
    existsFor: CONNECTED,
  },
  createResourceProbe(
    'GET /conversations/{id}',
    'thirdMemberConversation',
    NOBODY,
  ),
  createResourceProbe(
    'GET /conversations/{id}/messages',
    'thirdMemberConversation',
    NOBODY,
  ),
  createResourceProbe(
    'PATCH /conversations/{id}',
    'thirdMemberConversation',
    NOBODY,
    {},
    { is_muted: true },
  ),
];

const COMMUNITY_PROBES: Probe[] = [
  { route: 'GET /posts', reveals: { nickname: SEEING, post: SEEING } },
  createResourceProbe('GET /posts/{id}', 'post', SEEING, {
    nickname: SEEING,
    post: SEEING,
  }),
  createResourceProbe('GET /posts/{id}', 'repliedPost', EVERYONE, {
    nickname: SEEING,
  }),
  createResourceProbe('GET /posts/{id}', 'flaggedPost', NOBODY),
  createResourceProbe('GET /posts/{id}', 'hiddenPost', NOBODY),
  createResourceProbe('GET /posts/{id}/replies', 'repliedPost', EVERYONE, {
    nickname: SEEING,
    reply: SEEING,
  }),
  createResourceProbe('GET /posts/{id}/replies', 'post', SEEING),
  createResourceProbe('GET /posts/{id}/replies', 'flaggedPost', NOBODY),
  createResourceProbe(
    'POST /posts/{id}/replies',
    'post',
    SEEING,
    {},
    { body: 'Hello' },
  ),
  createResourceProbe(
    'POST /posts/{id}/replies',
    'hiddenPost',
    NOBODY,
    {},
    { body: 'Hello' },
  ),
];

const REPORT_PROBES: Probe[] = [
  {
    route: 'POST /reports',
    variant: 'profile',
    createRequest: ({ subject }) => ({
      body: { target_kind: 'profile', target_ref: subject.id, reason: 'other' },
    }),
    existsFor: [...SEEING, ...ENDED],
  },
  createReportProbe('message', 'message', [...CONNECTED, ...ENDED]),
  createReportProbe('message', 'thirdMemberMessage', NOBODY),
  createReportProbe('photo', 'facePhoto', TRUSTED),
  createReportProbe('photo', 'pendingPhoto', NOBODY),
  createReportProbe('post', 'post', SEEING),
  createReportProbe('reply', 'flaggedReply', NOBODY),
];

// A moderator sees private content only while it waits in a queue, and no unreported message.
const MODERATION_PROBES: Probe[] = [
  {
    route: 'POST /moderation/member-lookup',
    createRequest: ({ facts }) => ({ body: { text: facts.nickname } }),
    reveals: { nickname: MODERATOR },
  },
  {
    route: 'GET /moderation/members/{id}',
    createRequest: createSubjectRequest,
    reveals: { nickname: MODERATOR, intro: MODERATOR },
  },
  {
    route: 'GET /moderation/members/{id}/queue-items',
    createRequest: createSubjectRequest,
    reveals: {
      nickname: MODERATOR,
      pendingIntro: MODERATOR,
      pendingEducation: MODERATOR,
      pendingPhoto: MODERATOR,
      flaggedPost: MODERATOR,
      flaggedReply: MODERATOR,
      supportRequest: MODERATOR,
    },
  },
  createResourceProbe(
    'GET /moderation/queue-items/{id}/image',
    'pendingPhoto',
    MODERATOR,
  ),
  createResourceProbe(
    'GET /moderation/queue-items/{id}/image',
    'facePhoto',
    NOBODY,
  ),
  createResourceProbe(
    'GET /moderation/reports/{id}/snapshot',
    'report',
    MODERATOR,
    {
      nickname: MODERATOR,
      intro: MODERATOR,
      job: MODERATOR,
    },
  ),
  {
    route: 'GET /moderation/audit-log',
    reveals: {
      nickname: MODERATOR,
      caseNote: MODERATOR,
      subPhoto: MODERATOR,
      facePhoto: MODERATOR,
      rejectedPhoto: MODERATOR,
    },
  },
];

export const DECLARED_PROBES = [
  ...PROFILE_PROBES,
  ...RELATIONSHIP_PROBES,
  ...CHAT_PROBES,
  ...COMMUNITY_PROBES,
  ...REPORT_PROBES,
  ...MODERATION_PROBES,
];
