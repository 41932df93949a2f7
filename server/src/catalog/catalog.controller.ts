import { Controller, Get } from '@nestjs/common';
import { Access } from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import { SmsSender } from '../sms/sms-sender.ts';
import { type Catalog, catalogSchema } from './catalog.schemas.ts';
import { PREFECTURES } from './prefectures.ts';
import { TAGS } from './tags.ts';

@Controller('catalog')
export class CatalogController {
  constructor(private readonly smsSender: SmsSender) {}

  @Get()
  @Access('public')
  @Responds(200, catalogSchema)
  getCatalog(): Catalog {
    return {
      tags: [...TAGS],
      prefectures: [...PREFECTURES],
      sign_in_methods: this.smsSender.isAvailable
        ? ['phone', 'email']
        : ['email'],
    };
  }
}
