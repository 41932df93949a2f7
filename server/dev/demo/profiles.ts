import type { DemoSeeder } from './demo-context.ts';

export const seedProfiles: DemoSeeder = () => Promise.resolve();
