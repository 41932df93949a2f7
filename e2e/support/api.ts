import { API_URL } from './environment';

export type Tokens = { access_token: string; refresh_token: string };
export type TestAccount = Tokens & { id: string; identifier: string };
export type TestMember = TestAccount & { nickname: string };

export type MemberOptions = {
  identifier?: string;
  nickname?: string;
  birth_date?: string;
  prefecture?: string;
  gender?: 'female' | 'male' | 'other';
  purpose?: 'friends' | 'dating' | 'marriage';
  tags?: string[];
  is_verified?: boolean;
  has_avatar?: boolean;
  status?: 'active' | 'suspended' | 'removed';
};

/** Calls a route such as `POST /search` as `account`, and throws unless it succeeds. */
export async function callApi<Body = unknown>(
  account: Tokens | null,
  route: string,
  body?: object,
): Promise<Body> {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(account && { Authorization: `Bearer ${account.access_token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} responded with ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Body);
}

/** Defaults to an active, verified member with an avatar. */
export function createMember(options: MemberOptions = {}): Promise<TestMember> {
  return callApi(null, 'POST /dev/members', options);
}

export function createModerator(): Promise<TestAccount> {
  return callApi(null, 'POST /dev/moderators');
}

/** Signs in to an existing account, such as the demo member `hana@example.com`. */
export async function signIn(identifier: string): Promise<TestAccount> {
  const tokens = await callApi<Tokens>(null, 'POST /dev/tokens', {
    identifier,
  });
  const { id } = await callApi<{ id: string }>(tokens, 'GET /me');
  return { ...tokens, id, identifier };
}

export async function getSignInCode(identifier: string): Promise<string> {
  const query = new URLSearchParams({ identifier });
  return (
    await callApi<{ code: string }>(null, `GET /dev/sign-in-codes?${query}`)
  ).code;
}
