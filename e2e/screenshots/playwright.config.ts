import { defineConfig } from '@playwright/test';
import { createConfig } from '../support/createConfig';

export default defineConfig(createConfig({ hasDemoData: true }), {
  testMatch: '*.screenshots.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
