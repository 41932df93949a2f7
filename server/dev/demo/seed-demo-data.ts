import { seedAvatars } from './avatars.ts';
import { seedProfiles } from './profiles.ts';
import { seedRelationships } from './relationships.ts';
import { seedChat } from './chat.ts';
import { seedShop } from './shop.ts';
import { seedCommunity } from './community.ts';
import { seedModeration } from './moderation.ts';
import { DAY_MS } from '../../src/time/durations.ts';
import type { AdjustableClock } from '../fakes/adjustable-clock.ts';
import { createDemoAccount, createDemoMember } from './accounts.ts';
import type { DemoMember, DemoSeeder, ServiceLocator } from './demo-context.ts';
import { listDemoMembers, MODERATOR_IDENTIFIER } from './member-list.ts';

const SEEDERS: DemoSeeder[] = [
  seedAvatars,
  seedProfiles,
  seedRelationships,
  seedChat,
  seedShop,
  seedCommunity,
  seedModeration,
];

export async function seedDemoData(
  services: ServiceLocator,
  clock: AdjustableClock,
): Promise<void> {
  const memberOptions = listDemoMembers(clock.getTime());
  const members: DemoMember[] = [];
  clock.advanceTime(-120 * DAY_MS);
  for (const options of memberOptions) {
    members.push(await createDemoMember(services, options));
    clock.advanceTime(DAY_MS);
  }
  const moderator = await createDemoAccount(
    services,
    { identifier: MODERATOR_IDENTIFIER },
    'moderator',
  );

  function getMember(name: string): DemoMember {
    const member = members.find(({ identifier }) =>
      identifier.startsWith(`${name}@`),
    );
    if (!member) {
      throw new Error(`No demo member has the name "${name}".`);
    }
    return member;
  }

  for (const seedFeature of SEEDERS) {
    clock.resetTime();
    await seedFeature({ services, clock, moderator, members, getMember });
  }
  clock.resetTime();
}
