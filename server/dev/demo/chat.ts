import type { DemoSeeder } from './demo-context.ts';

export const seedChat: DemoSeeder = () => Promise.resolve();
