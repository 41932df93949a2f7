import { Database } from '../../src/database/database.ts';
import type { DemoMember, ServiceLocator } from './demo-context.ts';

export async function saveDemoAvatar(
  services: ServiceLocator,
  member: DemoMember,
): Promise<void> {
  await services.get(Database).query(
    `INSERT INTO avatars (user_id, body, equipped, image_hash, updated_at)
     VALUES ($1, '{}', '{}', md5($1::uuid::text), now())`,
    [member.id],
  );
}
