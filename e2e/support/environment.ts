import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

const { env } = process;

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** With `E2E_REUSE=1`, the tests use the server and preview that are already running. */
export const IS_REUSING_SERVERS = env.E2E_REUSE === '1';

const E2E_PORT = Number(env.E2E_PORT ?? 3100);
export const API_PORT = IS_REUSING_SERVERS
  ? Number(env.PORT ?? 3000)
  : E2E_PORT;
export const PREVIEW_PORT = IS_REUSING_SERVERS
  ? Number(env.PREVIEW_PORT ?? 5173)
  : E2E_PORT + 1;

export const API_URL = `http://localhost:${API_PORT}/api/v1`;

export function findChromium(): string {
  try {
    return (
      env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
    );
  } catch {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
}
