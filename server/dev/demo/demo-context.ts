import type { Abstract, Type } from '@nestjs/common';
import type { MemberAttributes } from '../../src/accounts/accounts.schemas.ts';
import type { Language } from '../../src/http/common.schemas.ts';
import type { AdjustableClock } from '../fakes/adjustable-clock.ts';

/** Looks up a provider of a running application. */
export interface ServiceLocator {
  get<Service>(token: Type<Service> | Abstract<Service>): Service;
}

export interface DemoAccount {
  id: string;
  identifier: string;
}

export interface DemoMember extends DemoAccount, MemberAttributes {
  tags: string[];
  language: Language;
  is_verified: boolean;
  status: 'active' | 'suspended' | 'removed';
}

export interface DemoContext {
  services: ServiceLocator;
  /** Set it to date a row in the past; it is reset after each seeder. */
  clock: AdjustableClock;
  moderator: DemoAccount;
  members: DemoMember[];
  /** `name` is the part of the member's e-mail address before the @. */
  getMember: (name: string) => DemoMember;
}

export type DemoSeeder = (context: DemoContext) => Promise<void>;
