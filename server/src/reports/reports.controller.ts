import { Body, Controller, Post } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { type NewReport, newReportSchema } from './reports.schemas.ts';
import { ReportsService } from './reports.service.ts';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @Access('member')
  @Responds(204)
  fileReport(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: newReportSchema }) report: NewReport,
  ): Promise<void> {
    return this.reports.fileReport(user.id, report);
  }
}
