import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { AccountsService } from '../../src/accounts/accounts.service.ts';
import { identifierSchema } from '../../src/accounts/identifier.ts';
import {
  genderSchema,
  purposeSchema,
} from '../../src/catalog/member-attributes.schemas.ts';
import { Database } from '../../src/database/database.ts';
import { languageSchema } from '../../src/http/common.schemas.ts';
import { RegistrationService } from '../../src/registration/registration.service.ts';
import { saveDemoAvatar } from './avatars.ts';
import type {
  DemoAccount,
  DemoMember,
  ServiceLocator,
} from './demo-context.ts';

export const memberOptionsSchema = z.object({
  identifier: z.string().default(() => `${randomUUID()}@example.com`),
  nickname: z.string().default('Aki'),
  birth_date: z.iso.date().default('1996-04-12'),
  prefecture: z.string().default('tokyo'),
  gender: genderSchema.default('female'),
  purpose: purposeSchema.default('dating'),
  tags: z.array(z.string()).default(['cooking', 'hiking', 'cats']),
  language: languageSchema.default('en'),
  is_verified: z.boolean().default(true),
  has_avatar: z.boolean().default(true),
  status: z.enum(['active', 'suspended', 'removed']).default('active'),
});

export type MemberOptions = z.input<typeof memberOptionsSchema>;

/** Creates an account that has signed in once and has not registered. */
export async function createDemoAccount(
  services: ServiceLocator,
  options: Pick<MemberOptions, 'identifier' | 'language'> = {},
  role: 'member' | 'moderator' = 'member',
): Promise<DemoAccount> {
  const { identifier: identifierText, language } =
    memberOptionsSchema.parse(options);
  const identifier = identifierSchema.parse(identifierText);
  const id = await services
    .get(Database)
    .runTransaction(transaction =>
      services
        .get(AccountsService)
        .findOrCreateUser(transaction, identifier, language, role),
    );
  return { id, identifier: identifier.value };
}

/** Creates a registered member: by default active, verified and with an avatar. */
export async function createDemoMember(
  services: ServiceLocator,
  options: MemberOptions = {},
): Promise<DemoMember> {
  const attributes = memberOptionsSchema.parse(options);
  const member = {
    ...attributes,
    ...(await createDemoAccount(services, attributes)),
  };
  await services.get(RegistrationService).registerMember(member.id, {
    ...attributes,
    is_not_high_school_student: true,
    has_accepted_terms: true,
    has_accepted_privacy: true,
  });
  if (attributes.has_avatar) {
    await saveDemoAvatar(services, member);
  }
  const accounts = services.get(AccountsService);
  await services.get(Database).runTransaction(async transaction => {
    if (attributes.is_verified) {
      await accounts.setVerification(transaction, member.id, 'approved');
    }
    if (attributes.status !== 'active') {
      await accounts.setStatus(transaction, member.id, {
        status: attributes.status,
        reason: 'harassment',
      });
    }
  });
  return member;
}
