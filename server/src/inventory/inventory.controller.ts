import { Controller, Get } from '@nestjs/common';
import {
  Access,
  CurrentUser,
  type AuthenticatedUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { inventorySchema, type Inventory } from './inventory.schemas.ts';
import { InventoryService } from './inventory.service.ts';

@Controller()
export class InventoryController {
  constructor(private readonly inventory: InventoryService) {}

  @Get('me/inventory')
  @Access('member')
  @Responds(200, inventorySchema)
  async getInventory(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<Inventory> {
    return { items: await this.inventory.listOwnedItems(user.id) };
  }
}
