import { Body, Controller, Put } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../src/http/access.decorator.ts';
import type { ServiceLocator } from './demo/demo-context.ts';
import { type Balances, balancesSchema, setDemoBalances } from './demo/shop.ts';

@Controller('dev/wallet')
@Access('member')
export class DevWalletController {
  private readonly services: ServiceLocator;

  constructor(moduleRef: ModuleRef) {
    this.services = { get: token => moduleRef.get(token, { strict: false }) };
  }

  @Put()
  setBalances(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: balancesSchema }) balances: Balances,
  ): Promise<void> {
    return setDemoBalances(this.services, user.id, balances);
  }
}
