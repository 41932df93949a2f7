import { Controller, Get, Header } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Access } from '../http/access.decorator.ts';
import type { Language } from '../http/common.schemas.ts';
import type { DocumentName, LegalText } from '../legal/legal.schemas.ts';
import { LegalService } from '../legal/legal.service.ts';
import { CHILD_SAFETY_TEXTS } from './child-safety-texts.ts';
import { html, type Html, HTML_CONTENT_TYPE } from './html.ts';
import { PageLanguage } from './page-language.decorator.ts';
import { PageRenderer, renderSections } from './page-renderer.ts';
import { PAGE_TEXTS } from './page-texts.ts';

function renderText({ summary, sections }: Omit<LegalText, 'title'>): Html {
  return html`<p class="summary">${summary}</p>
    ${renderSections(sections)}`;
}

@ApiExcludeController()
@Controller('pages')
@Access('public')
export class DocumentPagesController {
  constructor(
    private readonly legal: LegalService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get('terms')
  @Header('content-type', HTML_CONTENT_TYPE)
  showTerms(@PageLanguage() language: Language): string {
    return this.renderDocument('terms', language);
  }

  @Get('privacy')
  @Header('content-type', HTML_CONTENT_TYPE)
  showPrivacyPolicy(@PageLanguage() language: Language): string {
    return this.renderDocument('privacy', language);
  }

  @Get('child-safety')
  @Header('content-type', HTML_CONTENT_TYPE)
  showChildSafety(@PageLanguage() language: Language): string {
    return this.renderer.renderPage(
      'child-safety',
      language,
      renderText(CHILD_SAFETY_TEXTS[language]),
    );
  }

  private renderDocument(name: DocumentName, language: Language): string {
    const document = this.legal.getDocument(name, language);
    return this.renderer.renderPage(
      name,
      language,
      html`<p class="secondary">
          ${PAGE_TEXTS[language].version} ${document.version}
        </p>
        ${renderText(document)}`,
    );
  }
}
