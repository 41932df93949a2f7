import { Controller, Get } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { type DataExport, dataExportSchema } from './data-export.schemas.ts';
import { DataExportService } from './data-export.service.ts';

@Controller('me/export')
export class DataExportController {
  constructor(private readonly dataExport: DataExportService) {}

  @Get()
  @Access('member')
  @Responds(200, dataExportSchema)
  exportData(@CurrentUser() user: AuthenticatedUser): Promise<DataExport> {
    return this.dataExport.exportData(user);
  }
}
