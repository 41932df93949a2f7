import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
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
  type Spending,
  type SpendingLimit,
  spendingLimitSchema,
  spendingSchema,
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
    return this.purchases.redeemReceipt(user.id, body.receipt);
  }

  @Get('spending')
  @Responds(200, spendingSchema)
  getSpending(@CurrentUser() user: AuthenticatedUser): Promise<Spending> {
    return this.purchases.getSpending(user.id);
  }

  @Put('spending/limit')
  @Responds(200, spendingSchema)
  setSpendingLimit(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: spendingLimitSchema }) body: SpendingLimit,
  ): Promise<Spending> {
    return this.purchases.setSpendingLimit(user.id, body.limit_yen);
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
