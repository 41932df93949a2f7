import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type ReservationRequest,
  reservationRequestSchema,
  type Spending,
  type SpendingLimit,
  spendingLimitSchema,
  spendingSchema,
} from './shop.schemas.ts';
import { SpendingService } from './spending.service.ts';

@Controller('shop')
@Access('member')
export class SpendingController {
  constructor(private readonly spending: SpendingService) {}

  @Get('spending')
  @Responds(200, spendingSchema)
  getSpending(@CurrentUser() user: AuthenticatedUser): Promise<Spending> {
    return this.spending.getSpending(user.id);
  }

  @Put('spending/limit')
  @Responds(200, spendingSchema)
  setSpendingLimit(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: spendingLimitSchema }) body: SpendingLimit,
  ): Promise<Spending> {
    return this.spending.setSpendingLimit(user.id, body.limit_yen);
  }

  @Post('reservations')
  @Responds(204)
  reservePack(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: reservationRequestSchema }) body: ReservationRequest,
  ): Promise<void> {
    return this.spending.reservePack(user, body.pack_id);
  }

  @Delete('reservations')
  @Responds(204)
  releaseReservation(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.spending.releaseReservation(user);
  }
}
