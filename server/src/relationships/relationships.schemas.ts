import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { CONNECTED_STAGES, UPGRADE_STAGES } from './state-machine.ts';

export const liveStageSchema = z
  .enum(['requested', ...CONNECTED_STAGES])
  .meta({ id: 'LiveStage' });

export type LiveStage = z.output<typeof liveStageSchema>;

const upgradeStageSchema = z.enum(UPGRADE_STAGES).meta({ id: 'UpgradeStage' });

const stageProposalSchema = z
  .object({
    id: idSchema,
    stage: upgradeStageSchema,
    is_own: z.boolean(),
    own_face_photo_count: z.int(),
    partner_face_photo_count: z.int(),
  })
  .meta({ id: 'StageProposal' });

export const requestDirectionSchema = z
  .enum(['incoming', 'outgoing'])
  .meta({ id: 'RequestDirection' });

export type RequestDirection = z.output<typeof requestDirectionSchema>;

export const relationshipSchema = z
  .object({
    member_id: idSchema,
    stage: liveStageSchema
      .nullable()
      .describe('Null without a live relationship.'),
    request_direction: requestDirectionSchema.nullable(),
    conversation_id: idSchema.nullable(),
    friends_since: timestampSchema.nullable(),
    proposal: stageProposalSchema.nullable(),
    next_request_at: timestampSchema
      .nullable()
      .describe('Null if the caller need not wait.'),
    next_proposal_at: timestampSchema
      .nullable()
      .describe('Null if the caller need not wait.'),
  })
  .meta({ id: 'Relationship' });

export type Relationship = z.input<typeof relationshipSchema>;

export const proposeBodySchema = z
  .object({ stage: upgradeStageSchema })
  .meta({ id: 'ProposeStageRequest' });

export type ProposeBody = z.output<typeof proposeBodySchema>;

export const proposalBodySchema = z
  .object({ proposal_id: idSchema })
  .meta({ id: 'ProposalAnswerRequest' });

export type ProposalBody = z.output<typeof proposalBodySchema>;

export const stepBackBodySchema = z
  .object({ from_stage: upgradeStageSchema })
  .meta({ id: 'StepBackRequest' });

export type StepBackBody = z.output<typeof stepBackBodySchema>;

export const relationshipUpdatedSchema = z
  .object({
    member_id: idSchema,
    conversation_id: idSchema.nullable(),
    stage: z.enum([...liveStageSchema.options, 'ended']),
  })
  .meta({ id: 'RelationshipUpdatedEvent' });

export type RelationshipUpdatedEvent = z.output<
  typeof relationshipUpdatedSchema
>;
