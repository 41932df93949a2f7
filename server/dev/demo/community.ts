import type { DemoSeeder } from './demo-context.ts';

export const seedCommunity: DemoSeeder = () => Promise.resolve();
