import { z } from 'zod';
import { accountSchema } from '../accounts/accounts.schemas.ts';
import { preferencesSchema } from '../accounts/preferences.schemas.ts';
import { messageSchema } from '../chat/chat.schemas.ts';
import { timestampSchema } from '../http/common.schemas.ts';
import { ownPhotoSchema } from '../photos/photos.schemas.ts';
import { ownProfileSchema } from '../profiles/profiles.schemas.ts';
import { ownVerificationSchema } from '../verification/verification.schemas.ts';
import { walletSchema } from '../wallet/wallet.schemas.ts';

export const dataExportSchema = z
  .object({
    exported_at: timestampSchema,
    account: accountSchema,
    preferences: preferencesSchema,
    profile: ownProfileSchema,
    photos: z
      .array(ownPhotoSchema)
      .describe('GET /photos/{id} returns the file of each.'),
    verification: ownVerificationSchema,
    wallet: walletSchema,
    records: z
      .record(z.string(), z.array(z.record(z.string(), z.unknown())))
      .describe('Rows by subject, such as posts or purchases.'),
    messages: z.array(messageSchema),
  })
  .meta({ id: 'DataExport' });

export type DataExport = z.input<typeof dataExportSchema>;
