import { Controller, Get, Param, Query } from '@nestjs/common';
import { Access } from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type DocumentName,
  documentNameSchema,
  type DocumentQuery,
  documentQuerySchema,
  type LegalDocument,
  legalDocumentSchema,
} from './legal.schemas.ts';
import { LegalService } from './legal.service.ts';

@Controller('legal-documents')
export class LegalController {
  constructor(private readonly legalService: LegalService) {}

  @Get(':document')
  @Access('public')
  @Responds(200, legalDocumentSchema)
  getDocument(
    @Param('document', { schema: documentNameSchema }) name: DocumentName,
    @Query({ schema: documentQuerySchema }) query: DocumentQuery,
  ): LegalDocument {
    return this.legalService.getDocument(name, query.language);
  }
}
