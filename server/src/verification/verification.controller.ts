import { Controller, Get, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  AcceptsImageUpload,
  readImageUpload,
} from '../images/read-image-upload.ts';
import {
  type OwnVerification,
  ownVerificationSchema,
  verificationUploadSchema,
} from './verification.schemas.ts';
import { VerificationService } from './verification.service.ts';

@Controller('me/verification')
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Get()
  @Access('member')
  @Responds(200, ownVerificationSchema)
  getOwnVerification(
    @CurrentUser() user: AuthenticatedUser,
  ): Promise<OwnVerification> {
    return this.verification.getOwnVerification(user.id);
  }

  @Post()
  @Access('member')
  @AcceptsImageUpload(verificationUploadSchema)
  @Responds(201, ownVerificationSchema)
  async submitVerification(
    @CurrentUser() user: AuthenticatedUser,
    @Req() request: FastifyRequest,
  ): Promise<OwnVerification> {
    const { file, fields } = await readImageUpload(
      request,
      verificationUploadSchema,
    );
    return this.verification.submitVerification(user.id, file, fields.masks);
  }
}
