import { defineConfig } from '@playwright/test';
import { createConfig } from './support/createConfig';

export default defineConfig(createConfig({ hasDemoData: false }), {
  testMatch: '*.spec.ts',
});
