import type { Page } from '@playwright/test';
import { callApi, createMember, signIn } from '../support/api';
import { pressButton } from '../support/community';
import { pickDate, restartWithoutCache, setSwitch } from '../support/device';
import { type OpenApp, test } from '../support/fixtures';
import { openCase, openMemberItem, openQueue } from '../support/moderation';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';
import { openSettings } from '../support/settings';

async function openConsole(openApp: OpenApp) {
  const page = await openApp(await signIn('moderator@example.com'));
  await page.getByTestId('queue-item').waitFor();
  return page;
}

/** The demo data fills every list, and parallel flows share it. */
async function simulateEmptyList(page: Page, path: RegExp) {
  await page.route(path, route =>
    route.fulfill({ json: { items: [], next_cursor: null } }),
  );
  await restartWithoutCache(page);
}

test('verification queue', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await page.getByRole('button', { name: 'Enlarge' }).waitFor();
  await captureVariants(page, 'moderation-ids');
  await captureOffline(page, 'moderation-ids');
  await pressButton(page, 'Enlarge');
  await captureScreen(page, 'moderation-id-enlarged');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change');
  await pickDate(page, `${new Date().getFullYear() - 16}-04-12`);
  await captureScreen(page, 'moderation-id-underage');
  await pressButton(page, 'Reject and remove account');
  await captureScreen(page, 'moderation-removal');
  await captureLoadingAndError(page, 'moderation-queue', {
    path: /^\/moderation\/claims$/,
    openScreen: () => openQueue(page, 'IDs'),
  });
});

test('photo and text queues', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await openQueue(page, 'Photos');
  await page.getByRole('button', { name: 'Enlarge' }).waitFor();
  await captureVariants(page, 'moderation-photos');
  await pressButton(page, 'Reject with reason');
  await captureVariants(page, 'moderation-rejection');
  await pressButton(page, 'Close');
  await openQueue(page, 'Text');
  await page.getByTestId('queue-item').waitFor();
  await captureVariants(page, 'moderation-text');
  await pressButton(page, 'Suspend');
  await captureVariants(page, 'moderation-suspension');
  await pressButton(page, 'Close');
  await setSwitch(page, 'offline', true);
  await pressButton(page, 'Approve');
  await captureScreen(page, 'moderation-undo');
  await page.getByText('Not sent').waitFor({ timeout: 20_000 });
  await captureVariants(page, 'moderation-undo-failed');
});

test('reports queue', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await openQueue(page, 'Reports');
  await page.getByText('Post when reported').waitFor();
  await captureVariants(page, 'moderation-report-post');
  await pressButton(page, 'Skip');
  await page.getByText('Messages', { exact: true }).waitFor();
  await captureVariants(page, 'moderation-report-message');
});

test('support queue', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await openQueue(page, 'Support');
  await page.getByTestId('queue-item').waitFor();
  await captureVariants(page, 'moderation-support');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Skip');
  await captureScreen(page, 'moderation-queue-skipped');
});

test('a queue without items', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await simulateEmptyList(page, /moderation\/claims/);
  await page.getByText('A colleague has these').waitFor();
  await captureScreen(page, 'moderation-queue-claimed');
  await page.route(/moderation\/queues/, async route => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({
      json: {
        items: items.map((status: object) => ({ ...status, item_count: 0 })),
      },
    });
  });
  await page.getByText('All clear').waitFor();
  await captureScreen(page, 'moderation-queue-empty');
});

test('an item with long text', async ({ openApp }) => {
  const member = await createMember({ nickname: 'さくらんぼのショートケー' });
  await callApi(member, 'POST /me/support-requests', {
    topic: 'other',
    body: '先週から通知が届かず、設定を見直しても直りません。'.repeat(12),
  });
  const page = await openConsole(openApp);
  await openMemberItem(page, member, 'Other question');
  await captureVariants(page, 'moderation-item-long-text');
  await callApi(member, 'DELETE /me');
});

test('audit log', async ({ openApp }) => {
  const page = await openConsole(openApp);
  async function openScreen() {
    await pressButton(page, 'More options');
    await pressButton(page, /^Audit log/);
    await page.getByRole('heading', { name: 'Audit log' }).waitFor();
  }
  await pressButton(page, 'More options');
  await captureScreen(page, 'moderation-menu');
  await pressButton(page, /^Audit log/);
  await page
    .getByText(/^ID viewed/)
    .first()
    .waitFor();
  await captureVariants(page, 'moderation-audit-log');
  await captureOffline(page, 'moderation-audit-log');
  await captureLoadingAndError(page, 'moderation-audit-log', {
    path: /^\/moderation\/audit-log$/,
    openScreen,
  });
  await simulateEmptyList(page, /moderation\/audit-log/);
  await openScreen();
  await captureScreen(page, 'moderation-audit-log-empty');
});

test('watch list and lookup', async ({ openApp }) => {
  const page = await openConsole(openApp);
  const openScreen = () => pressButton(page, 'Find a member');
  await openScreen();
  await page.getByText('Repeated contact details').last().waitFor();
  await captureVariants(page, 'moderation-watch-list');
  await page.getByRole('textbox').last().fill('nobody');
  await page.getByText('No member found').waitFor();
  await captureScreen(page, 'moderation-lookup-empty');
  await captureLoadingAndError(page, 'moderation-watch-list', {
    path: /^\/moderation\/watch-list$/,
    openScreen,
  });
  await simulateEmptyList(page, /moderation\/watch-list/);
  await openScreen();
  await captureScreen(page, 'moderation-watch-list-empty');
});

test('case', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await openCase(page, { identifier: 'zack@example.com' });
  await captureVariants(page, 'moderation-case');
  await captureOffline(page, 'moderation-case');
  await pressButton(page, 'Suspend');
  await captureScreen(page, 'moderation-suspension-replacement');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add note');
  await captureScreen(page, 'moderation-case-note');
  await captureLoadingAndError(page, 'moderation-case', {
    path: /^\/moderation\/members\/[^/]+$/,
    openScreen: () => pressButton(page, /^Open the history of/),
  });
});

test('no warnings', async ({ openApp }) => {
  const page = await openApp(await createMember());
  const openScreen = () => openSettings(page, 'Warnings');
  await openScreen();
  await captureScreen(page, 'warnings-empty');
  await captureLoadingAndError(page, 'warnings', {
    path: /^\/me\/warnings$/,
    openScreen,
  });
});

test('a member’s warning', async ({ openApp }) => {
  const member = await createMember();
  await callApi(
    await signIn('moderator@example.com'),
    `POST /moderation/members/${member.id}/actions`,
    {
      type: 'warn',
      reason: 'spam',
      note: 'Please don’t advertise your shop in chats.',
    },
  );
  const page = await openApp(member);
  await page.getByRole('button', { name: 'I understand' }).waitFor();
  await captureVariants(page, 'warnings');
});
