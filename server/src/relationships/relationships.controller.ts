import { randomUUID } from 'node:crypto';
import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type ProposalBody,
  proposalBodySchema,
  type ProposeBody,
  proposeBodySchema,
  type Relationship,
  relationshipSchema,
  type StepBackBody,
  stepBackBodySchema,
} from './relationships.schemas.ts';
import { RelationshipsService } from './relationships.service.ts';

@Controller('relationships/:member_id')
export class RelationshipsController {
  constructor(private readonly relationships: RelationshipsService) {}

  @Get()
  @Access('member')
  @Responds(200, relationshipSchema)
  getRelationship(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<Relationship> {
    return this.relationships.getRelationship(user.id, memberId);
  }

  @Post('request')
  @Access('member')
  @Responds(200, relationshipSchema)
  sendRequest(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'send_request',
    });
  }

  @Post('approve')
  @Access('member')
  @Responds(200, relationshipSchema)
  approveRequest(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'approve_request',
    });
  }

  @Post('decline')
  @Access('member')
  @Responds(200, relationshipSchema)
  declineRequest(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'decline_request',
    });
  }

  @Post('cancel')
  @Access('member')
  @Responds(200, relationshipSchema)
  cancelRequest(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'cancel_request',
    });
  }

  @Post('propose')
  @Access('verified_member')
  @Responds(200, relationshipSchema)
  proposeStage(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
    @Body({ schema: proposeBodySchema }) body: ProposeBody,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'propose',
      stage: body.stage,
      proposalId: randomUUID(),
    });
  }

  @Post('accept-proposal')
  @Access('verified_member')
  @Responds(200, relationshipSchema)
  acceptProposal(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
    @Body({ schema: proposalBodySchema }) body: ProposalBody,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'accept_proposal',
      proposalId: body.proposal_id,
    });
  }

  @Post('decline-proposal')
  @Access('member')
  @Responds(200, relationshipSchema)
  declineProposal(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
    @Body({ schema: proposalBodySchema }) body: ProposalBody,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'decline_proposal',
      proposalId: body.proposal_id,
    });
  }

  @Post('withdraw-proposal')
  @Access('member')
  @Responds(200, relationshipSchema)
  withdrawProposal(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
    @Body({ schema: proposalBodySchema }) body: ProposalBody,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'withdraw_proposal',
      proposalId: body.proposal_id,
    });
  }

  @Post('step-back')
  @Access('member')
  @Responds(200, relationshipSchema)
  stepBack(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
    @Body({ schema: stepBackBodySchema }) body: StepBackBody,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'step_back',
      fromStage: body.from_stage,
    });
  }

  @Post('unfriend')
  @Access('member')
  @Responds(200, relationshipSchema)
  unfriendMember(
    @CurrentUser() user: AuthenticatedUser,
    @Param('member_id', { schema: idSchema }) memberId: string,
  ): Promise<Relationship> {
    return this.relationships.performAction(user.id, memberId, {
      type: 'unfriend',
    });
  }
}
