import type { Page } from '@playwright/test';
import { callApi, type TestAccount } from './api';

/** Opens a profile from the cards on screen. */
export async function openMemberProfile(
  page: Page,
  nickname: string,
): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${nickname}, `) })
    .last()
    .click();
  await page.getByRole('heading', { name: 'Why you match' }).waitFor();
}

export async function createFriendship(
  requester: TestAccount,
  recipient: TestAccount,
): Promise<void> {
  await callApi(requester, `POST /relationships/${recipient.id}/request`);
  await callApi(recipient, `POST /relationships/${requester.id}/approve`);
}

export async function advanceStage(
  proposer: TestAccount,
  recipient: TestAccount,
  stage: 'special' | 'couple',
): Promise<void> {
  const { proposal } = await callApi<{ proposal: { id: string } }>(
    proposer,
    `POST /relationships/${recipient.id}/propose`,
    { stage },
  );
  await callApi(
    recipient,
    `POST /relationships/${proposer.id}/accept-proposal`,
    { proposal_id: proposal.id },
  );
}
