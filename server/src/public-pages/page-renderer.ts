import { Injectable } from '@nestjs/common';
import { Configuration } from '../configuration/configuration.ts';
import type { Language } from '../http/common.schemas.ts';
import type { LegalText } from '../legal/legal.schemas.ts';
import { html, type Html } from './html.ts';
import { PAGE_STYLES } from './page-styles.ts';
import { PAGE_NAMES, PAGE_TEXTS, type PageName } from './page-texts.ts';

export function getPageUrl(path: string, language: Language): string {
  return `/pages/${path}?language=${language}`;
}

export function renderSections(sections: LegalText['sections']): Html[] {
  return sections.map(
    ({ heading, paragraphs }) =>
      html`<h2>${heading}</h2>
        ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}`,
  );
}

@Injectable()
export class PageRenderer {
  constructor(private readonly configuration: Configuration) {}

  renderPage(name: PageName, language: Language, content: Html): string {
    const title = PAGE_TEXTS[language].titles[name];
    const otherLanguage = language === 'ja' ? 'en' : 'ja';
    return html`<!DOCTYPE html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} | Yuito</title>
          ${PAGE_STYLES}
        </head>
        <body>
          <header>
            <strong>Yuito</strong>
            <a href="${getPageUrl(name, otherLanguage)}" lang="${otherLanguage}"
              >${PAGE_TEXTS[otherLanguage].languageName}</a
            >
          </header>
          <main>
            <h1>${title}</h1>
            ${content}
          </main>
          ${this.renderFooter(language)}
        </body>
      </html>`.markup;
  }

  private renderFooter(language: Language): Html {
    const texts = PAGE_TEXTS[language];
    const { OPERATOR_NAME, OPERATOR_ADDRESS, OPERATOR_EMAIL } =
      this.configuration.settings;
    const links = PAGE_NAMES.map(
      name =>
        html`<a href="${getPageUrl(name, language)}">${texts.titles[name]}</a>`,
    );
    // A block element per value confines any bidirectional control in it.
    return html`<footer>
      <nav>${links}</nav>
      <h2>${texts.operator}</h2>
      <address>
        <div>${OPERATOR_NAME}</div>
        <div>${OPERATOR_ADDRESS}</div>
        <a href="mailto:${OPERATOR_EMAIL}">${OPERATOR_EMAIL}</a>
      </address>
      <p>${texts.disclaimer}</p>
    </footer>`;
  }
}
