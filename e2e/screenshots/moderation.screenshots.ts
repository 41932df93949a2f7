import type { Page } from '@playwright/test';
import { callApi, createMember, signIn } from '../support/api';
import { pickDate, setSwitch } from '../support/device';
import { type OpenApp, test } from '../support/fixtures';
import { openCase, openQueue } from '../support/moderation';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  captureVariants,
} from '../support/screenshots';

async function openConsole(openApp: OpenApp) {
  const page = await openApp(await signIn('moderator@example.com'));
  await page.getByTestId('queue-item').waitFor();
  return page;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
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
  await captureScreen(page, 'moderation-photos');
  await pressButton(page, 'Reject with reason');
  await captureVariants(page, 'moderation-rejection');
  await pressButton(page, 'Close');
  await openQueue(page, 'Text');
  await page.getByTestId('queue-item').waitFor();
  await captureVariants(page, 'moderation-text');
  await pressButton(page, 'Suspend');
  await captureScreen(page, 'moderation-suspension');
  await pressButton(page, 'Close');
  await setSwitch(page, 'offline', true);
  await pressButton(page, 'Approve');
  await captureScreen(page, 'moderation-undo');
  await page.getByText('Not sent').waitFor({ timeout: 20_000 });
  await captureScreen(page, 'moderation-undo-failed');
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

test('watch list, case and audit log', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await pressButton(page, 'More options');
  await captureScreen(page, 'moderation-menu');
  await pressButton(page, /^Audit log/);
  await page.getByText(/^Account suspended/).waitFor();
  await captureVariants(page, 'moderation-audit-log');
  await pressButton(page, 'Back');
  await pressButton(page, 'Find a member');
  await page.getByText('Repeated contact details').last().waitFor();
  await captureScreen(page, 'moderation-watch-list');
  await pressButton(page, 'Back');
  await openCase(page, { identifier: 'zack@example.com' });
  await captureVariants(page, 'moderation-case');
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
