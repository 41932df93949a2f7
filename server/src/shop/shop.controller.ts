import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { IdempotencyService } from './idempotency.service.ts';
import {
  type DrawRequest,
  drawRequestSchema,
  type ExchangeRequest,
  exchangeRequestSchema,
  idempotencyKeySchema,
  type OperationResult,
  operationResultSchema,
  type RecycleRequest,
  recycleRequestSchema,
  type Shop,
  shopSchema,
} from './shop.schemas.ts';
import { ShopService } from './shop.service.ts';

@Controller('shop')
@Access('member')
export class ShopController {
  constructor(
    private readonly shop: ShopService,
    private readonly idempotency: IdempotencyService,
  ) {}

  @Get()
  @Responds(200, shopSchema)
  getShop(@CurrentUser() user: AuthenticatedUser): Promise<Shop> {
    return this.shop.getShop(user.id);
  }

  @Post('draws')
  @Responds(200, operationResultSchema)
  drawItems(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: drawRequestSchema }) request: DrawRequest,
  ): Promise<OperationResult> {
    return this.shop.drawItems(user.id, request);
  }

  @Post('recycles')
  @Responds(200, operationResultSchema)
  recycleItems(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: recycleRequestSchema }) request: RecycleRequest,
  ): Promise<OperationResult> {
    return this.shop.recycleItems(user.id, request);
  }

  @Post('exchanges')
  @Responds(200, operationResultSchema)
  exchangeTokens(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: exchangeRequestSchema }) request: ExchangeRequest,
  ): Promise<OperationResult> {
    return this.shop.exchangeTokens(user.id, request);
  }

  @Get('operations/:idempotency_key')
  @Responds(200, operationResultSchema)
  getOperationResult(
    @CurrentUser() user: AuthenticatedUser,
    @Param('idempotency_key', { schema: idempotencyKeySchema })
    idempotencyKey: string,
  ): Promise<OperationResult> {
    return this.idempotency.getOperationResult(user.id, idempotencyKey);
  }
}
