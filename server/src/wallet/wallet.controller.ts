import { Controller, Get, Post } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { type Wallet, walletSchema } from './wallet.schemas.ts';
import { WalletService } from './wallet.service.ts';

@Controller('me/wallet')
@Access('member')
export class WalletController {
  constructor(private readonly wallets: WalletService) {}

  @Get()
  @Responds(200, walletSchema)
  getWallet(@CurrentUser() user: AuthenticatedUser): Promise<Wallet> {
    return this.wallets.getWallet(user.id);
  }

  @Post('daily-bonus')
  @Responds(200, walletSchema)
  claimDailyBonus(@CurrentUser() user: AuthenticatedUser): Promise<Wallet> {
    return this.wallets.claimDailyBonus(user.id);
  }
}
