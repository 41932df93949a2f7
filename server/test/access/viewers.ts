import type {
  ApiDriver,
  SignedInAccount,
} from '../../dev/routes/api-driver.ts';
import type { LiveStage } from '../../src/relationships/relationships.schemas.ts';
import {
  type AccountKind,
  deleteMember,
  removeMember,
  suspendMember,
} from './accounts.ts';

export interface Pair {
  api: ApiDriver;
  /** The member whose data the probes request. */
  subject: SignedInAccount;
  viewer: SignedInAccount;
}

export interface ViewerDefinition {
  /** The viewer's account after `change`; `verified` by default. */
  kind?: AccountKind;
  /** The stage that the pair reaches before `change`. The viewer sends the request. */
  stage?: LiveStage;
  change?: (pair: Pair) => Promise<unknown>;
}

function actOnMember(
  api: ApiDriver,
  routeName: string,
  actor: SignedInAccount,
  other: SignedInAccount,
  body?: object,
) {
  return api.callRoute(routeName, {
    as: actor,
    path: { member_id: other.id },
    body,
  });
}

// A viewer who loses access starts as a special friend, the stage with access to every fact.
const DEFINITIONS = {
  'signed out': { kind: 'signed out' },
  moderator: { kind: 'moderator' },
  stranger: {},
  requester: { stage: 'requested' },
  'request recipient': {
    change: ({ api, subject, viewer }) =>
      actOnMember(
        api,
        'POST /relationships/{member_id}/request',
        subject,
        viewer,
      ),
  },
  friend: { stage: 'friend' },
  'unverified friend': { kind: 'unverified', stage: 'friend' },
  'special friend': { stage: 'special' },
  couple: { stage: 'couple' },
  'stepped-back special friend': {
    stage: 'special',
    change: ({ api, subject, viewer }) =>
      actOnMember(
        api,
        'POST /relationships/{member_id}/step-back',
        subject,
        viewer,
        { from_stage: 'special' },
      ),
  },
  'unfriended special friend': {
    stage: 'special',
    change: ({ api, subject, viewer }) =>
      actOnMember(
        api,
        'POST /relationships/{member_id}/unfriend',
        subject,
        viewer,
      ),
  },
  blocker: {
    stage: 'special',
    change: ({ api, subject, viewer }) =>
      actOnMember(api, 'PUT /blocks/{member_id}', viewer, subject),
  },
  'blocked viewer': {
    stage: 'special',
    change: ({ api, subject, viewer }) =>
      actOnMember(api, 'PUT /blocks/{member_id}', subject, viewer),
  },
  'suspended viewer': {
    kind: 'suspended',
    stage: 'special',
    change: ({ api, viewer }) => suspendMember(api, viewer),
  },
  'removed viewer': {
    kind: 'removed',
    stage: 'special',
    change: ({ api, viewer }) => removeMember(api, viewer),
  },
  'deleted viewer': {
    kind: 'deleted',
    stage: 'special',
    change: ({ api, viewer }) => deleteMember(api, viewer),
  },
  'viewer of a paused member': {
    change: ({ api, subject }) =>
      api.callRoute('PATCH /me/preferences', {
        as: subject,
        body: { is_paused: true },
      }),
  },
  'viewer of a suspended member': {
    stage: 'special',
    change: ({ api, subject }) => suspendMember(api, subject),
  },
  'viewer of a removed member': {
    stage: 'special',
    change: ({ api, subject }) => removeMember(api, subject),
  },
  'viewer of a deleted member': {
    stage: 'special',
    change: ({ api, subject }) => deleteMember(api, subject),
  },
} satisfies Record<string, ViewerDefinition>;

export type ViewerName = keyof typeof DEFINITIONS;

export const VIEWERS: Record<ViewerName, ViewerDefinition> = DEFINITIONS;
export const EVERYONE = Object.keys(VIEWERS) as ViewerName[];
export const NOBODY: ViewerName[] = [];
export const MODERATOR: ViewerName[] = ['moderator'];

/** They see face photos and detail fields. */
export const TRUSTED: ViewerName[] = ['special friend', 'couple'];
/** They read and send messages. */
export const CHATTING: ViewerName[] = [
  ...TRUSTED,
  'friend',
  'stepped-back special friend',
];
/** They have a conversation with the subject. */
export const CONNECTED: ViewerName[] = [...CHATTING, 'unverified friend'];
/** They find the subject in search. */
export const SEARCHING: ViewerName[] = [
  ...CONNECTED,
  'stranger',
  'requester',
  'request recipient',
  'unfriended special friend',
];
/** They see the subject's profile and posts. */
export const SEEING: ViewerName[] = [...SEARCHING, 'viewer of a paused member'];
/** They lost the connection without acting, and must not learn why. */
export const DISCONNECTED: ViewerName[] = [
  'unfriended special friend',
  'blocked viewer',
  'viewer of a suspended member',
  'viewer of a removed member',
  'viewer of a deleted member',
];
/** They can still report and block the subject. */
export const ENDED: ViewerName[] = [...DISCONNECTED, 'blocker'];
