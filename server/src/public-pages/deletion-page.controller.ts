import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  Ip,
  Post,
  Res,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { AccountDeletionService } from '../account-deletion/account-deletion.service.ts';
import {
  codeRequestSchema,
  identifierProofSchema,
} from '../auth/auth.schemas.ts';
import { SignInCodesService } from '../auth/sign-in-codes.service.ts';
import { Access } from '../http/access.decorator.ts';
import { reportError } from '../http/api-error.filter.ts';
import type { Language } from '../http/common.schemas.ts';
import { parseInput } from '../http/validation.pipe.ts';
import {
  renderCodeForm,
  renderIdentifierForm,
  renderResult,
} from './deletion-forms.ts';
import { type Html, HTML_CONTENT_TYPE } from './html.ts';
import { PageLanguage } from './page-language.decorator.ts';
import { PageRenderer } from './page-renderer.ts';

const confirmationSchema = z.object({
  ...identifierProofSchema.shape,
  confirmation: z.literal('on'),
});

/** The identifier as typed, to fill the form again after an error. */
const typedIdentifierSchema = z
  .object({ identifier: z.string().max(320) })
  .transform(form => form.identifier)
  .catch('');

/** Deletes an account without the app. The code authorizes the request, so there is no cookie to forge it with. */
@ApiExcludeController()
@Controller('pages/account-deletion')
@Access('public')
export class DeletionPageController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly deletion: AccountDeletionService,
    private readonly renderer: PageRenderer,
  ) {}

  @Get()
  @Header('content-type', HTML_CONTENT_TYPE)
  showForm(@PageLanguage() language: Language): string {
    return this.renderPage(language, renderIdentifierForm({ language }));
  }

  @Post()
  @HttpCode(200)
  @Header('content-type', HTML_CONTENT_TYPE)
  async sendCode(
    @PageLanguage() language: Language,
    @Body() form: unknown,
    @Ip() ipAddress: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    const state = { language, identifier: typedIdentifierSchema.parse(form) };
    try {
      await this.codes.sendCode(
        parseInput(codeRequestSchema, form).identifier,
        language,
        ipAddress,
      );
    } catch (cause) {
      const error = reportError(reply, cause);
      // After a double submission, the code of the first one is still valid.
      if (error.code !== 'resend_too_soon') {
        void reply.status(error.status);
        return this.renderPage(
          language,
          renderIdentifierForm({ ...state, error }),
        );
      }
    }
    return this.renderPage(language, renderCodeForm(state));
  }

  @Post('confirmation')
  @HttpCode(200)
  @Header('content-type', HTML_CONTENT_TYPE)
  async deleteAccount(
    @PageLanguage() language: Language,
    @Body() form: unknown,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<string> {
    try {
      const isDeleted = await this.deletion.deleteAccountWithCode(
        parseInput(confirmationSchema, form),
      );
      return this.renderPage(language, renderResult(language, isDeleted));
    } catch (cause) {
      const error = reportError(reply, cause);
      void reply.status(error.status);
      return this.renderPage(
        language,
        renderCodeForm({
          language,
          identifier: typedIdentifierSchema.parse(form),
          error,
        }),
      );
    }
  }

  private renderPage(language: Language, content: Html): string {
    return this.renderer.renderPage('account-deletion', language, content);
  }
}
