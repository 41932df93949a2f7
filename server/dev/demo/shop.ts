import type { DemoSeeder } from './demo-context.ts';

export const seedShop: DemoSeeder = () => Promise.resolve();
