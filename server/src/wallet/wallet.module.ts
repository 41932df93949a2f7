import { Module } from '@nestjs/common';
import { WalletController } from './wallet.controller.ts';
import { WalletRepository } from './wallet.repository.ts';
import { WalletService } from './wallet.service.ts';

@Module({
  controllers: [WalletController],
  providers: [WalletRepository, WalletService],
  exports: [WalletService],
})
export class WalletModule {}
