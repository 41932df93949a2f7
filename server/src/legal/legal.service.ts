import { Injectable } from '@nestjs/common';
import { Configuration } from '../configuration/configuration.ts';
import type { Language } from '../http/common.schemas.ts';
import { LEGAL_DOCUMENT_VERSIONS } from './legal-document-versions.ts';
import type {
  DocumentName,
  LegalDocument,
  LegalText,
} from './legal.schemas.ts';
import { PRIVACY_EN } from './privacy.en.ts';
import { PRIVACY_JA } from './privacy.ja.ts';
import { TERMS_EN } from './terms.en.ts';
import { TERMS_JA } from './terms.ja.ts';

const LEGAL_TEXTS: Record<DocumentName, Record<Language, LegalText>> = {
  terms: { en: TERMS_EN, ja: TERMS_JA },
  privacy: { en: PRIVACY_EN, ja: PRIVACY_JA },
};

@Injectable()
export class LegalService {
  constructor(private readonly configuration: Configuration) {}

  getDocument(name: DocumentName, language: Language): LegalDocument {
    const { settings } = this.configuration;
    return {
      ...LEGAL_TEXTS[name][language],
      version: LEGAL_DOCUMENT_VERSIONS[name],
      operator: {
        name: settings.OPERATOR_NAME,
        address: settings.OPERATOR_ADDRESS,
        email: settings.OPERATOR_EMAIL,
      },
    };
  }
}
