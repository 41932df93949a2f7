import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { type PageQuery, pageQuerySchema } from '../http/pagination.ts';
import { Responds } from '../http/responds.decorator.ts';
import { PurchasesService } from './purchases.service.ts';
import {
  type HistoryPage,
  historyPageSchema,
  type PurchaseRequest,
  purchaseRequestSchema,
  type PurchaseResult,
  purchaseResultSchema,
} from './shop.schemas.ts';

@Controller('shop')
@Access('member')
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Post('purchases')
  @Responds(200, purchaseResultSchema)
  redeemReceipt(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: purchaseRequestSchema }) body: PurchaseRequest,
  ): Promise<PurchaseResult> {
    return this.purchases.redeemReceipt(user, body.receipt);
  }

  @Get('history')
  @Responds(200, historyPageSchema)
  listHistory(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<HistoryPage> {
    return this.purchases.listHistory(user.id, query);
  }
}
