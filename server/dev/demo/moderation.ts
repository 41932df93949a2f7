import type { DemoSeeder } from './demo-context.ts';

export const seedModeration: DemoSeeder = () => Promise.resolve();
