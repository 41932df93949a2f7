import axios from 'axios';
import { createHttpClient } from '../../../src/api/httpClient';
import type { TokenPair } from '../../../src/services/credentials';
import { SERVER_URL } from '../serverUrl';

export type DemoAccount = {
  identifier: string;
  nickname: string;
  description: string;
};
export type SignInCode = { identifier: string; code: string };

const http = createHttpClient(SERVER_URL, axios.getAdapter('xhr'));

export async function listDemoAccounts(): Promise<DemoAccount[]> {
  return (await http.get<{ items: DemoAccount[] }>('/dev/accounts')).data.items;
}

export async function listSignInCodes(): Promise<SignInCode[]> {
  return (await http.get<{ items: SignInCode[] }>('/dev/sign-in-codes')).data
    .items;
}

export async function createTokens(identifier: string): Promise<TokenPair> {
  return (await http.post<TokenPair>('/dev/tokens', { identifier })).data;
}
