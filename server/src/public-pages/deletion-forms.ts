import type { ApiError } from '../http/api-error.ts';
import type { Language } from '../http/common.schemas.ts';
import { DELETION_TEXTS } from './deletion-texts.ts';
import { html, type Html } from './html.ts';
import { getPageUrl, renderSections } from './page-renderer.ts';

export interface FormState {
  language: Language;
  identifier?: string;
  error?: ApiError;
}

function renderError({ language, error }: FormState): Html | undefined {
  if (!error) {
    return undefined;
  }
  const messages = DELETION_TEXTS[language].errors;
  const [, message = messages.unknown] =
    Object.entries(messages).find(
      ([key]) => key === error.code || error.fields?.[key],
    ) ?? [];
  return html`<p class="error" role="alert">${message}</p>`;
}

export function renderIdentifierForm(state: FormState): Html {
  const texts = DELETION_TEXTS[state.language];
  return html`<p>${texts.introduction}</p>
    <form
      method="post"
      action="${getPageUrl('account-deletion', state.language)}"
    >
      <label for="identifier">${texts.identifierLabel}</label>
      <input
        type="text"
        id="identifier"
        name="identifier"
        value="${state.identifier}"
        inputmode="email"
        autocomplete="username"
        autocapitalize="none"
        required
      />
      ${renderError(state)}
      <button>${texts.sendCode}</button>
    </form>
    ${renderSections(texts.sections)}
    <p class="summary">${texts.pointsWarning}</p>`;
}

export function renderCodeForm(state: FormState): Html {
  const texts = DELETION_TEXTS[state.language];
  return html`<p>${texts.codeSent}</p>
    <p><strong>${state.identifier}</strong></p>
    <p class="summary">${texts.pointsWarning}</p>
    <form
      method="post"
      action="${getPageUrl('account-deletion/confirmation', state.language)}"
    >
      <input type="hidden" name="identifier" value="${state.identifier}" />
      <label for="code">${texts.codeLabel}</label>
      <input
        type="text"
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
      />
      ${renderError(state)}
      <label class="checkbox"
        ><input
          type="checkbox"
          name="confirmation"
          required
        />${texts.confirmation}</label
      >
      <button>${texts.deleteAccount}</button>
    </form>
    <a href="${getPageUrl('account-deletion', state.language)}"
      >${texts.startAgain}</a
    >`;
}

export function renderResult(language: Language, isDeleted: boolean): Html {
  const texts = DELETION_TEXTS[language];
  return html`<p class="summary" role="status">
    ${isDeleted ? texts.deleted : texts.noAccount}
  </p>`;
}
