import { Module } from '@nestjs/common';
import { AvatarsModule } from '../avatars/avatars.module.ts';
import { InventoryModule } from '../inventory/inventory.module.ts';
import { WalletModule } from '../wallet/wallet.module.ts';
import { IdempotencyService } from './idempotency.service.ts';
import { PurchasesController } from './purchases.controller.ts';
import { PurchasesRepository } from './purchases.repository.ts';
import { PurchasesService } from './purchases.service.ts';
import { ShopController } from './shop.controller.ts';
import { ShopRepository } from './shop.repository.ts';
import { ShopService } from './shop.service.ts';
import { SpendingController } from './spending.controller.ts';
import { SpendingRepository } from './spending.repository.ts';
import { SpendingService } from './spending.service.ts';

@Module({
  imports: [AvatarsModule, InventoryModule, WalletModule],
  controllers: [PurchasesController, ShopController, SpendingController],
  providers: [
    IdempotencyService,
    PurchasesRepository,
    PurchasesService,
    ShopRepository,
    ShopService,
    SpendingRepository,
    SpendingService,
  ],
  exports: [ShopService],
})
export class ShopModule {}
