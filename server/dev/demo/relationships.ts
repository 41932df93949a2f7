import type { DemoSeeder } from './demo-context.ts';

export const seedRelationships: DemoSeeder = () => Promise.resolve();
