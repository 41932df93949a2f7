import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import {
  API_PORT,
  findChromium,
  IS_REUSING_SERVERS,
  PREVIEW_PORT,
  PROJECT_DIRECTORY,
} from './environment';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

type Options = { hasDemoData: boolean };

export function createConfig({ hasDemoData }: Options): PlaywrightTestConfig {
  const serverOptions = {
    cwd: PROJECT_DIRECTORY,
    env: { PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT) },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  } as const;

  return defineConfig({
    outputDir: `${PROJECT_DIRECTORY}/build/e2e/results`,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: `http://localhost:${PREVIEW_PORT}`,
      launchOptions: { executablePath: findChromium() },
      viewport: PHONE_VIEWPORT,
      locale: 'en-US',
      timezoneId: 'Asia/Tokyo',
      permissions: ['clipboard-read', 'clipboard-write'],
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
    },
    webServer: IS_REUSING_SERVERS
      ? []
      : [
          {
            ...serverOptions,
            name: 'server',
            command: `node --import tsx e2e/support/run-server.mts ${
              hasDemoData ? '' : '--no-demo-data'
            }`,
            port: API_PORT,
          },
          {
            ...serverOptions,
            name: 'preview',
            command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
            port: PREVIEW_PORT,
          },
        ],
  });
}
