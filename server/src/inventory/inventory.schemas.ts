import { z } from 'zod';

const ownedItemSchema = z
  .object({
    item_id: z.uuid(),
    count: z.int(),
    is_equipped: z.boolean(),
    is_in_saved_outfit: z.boolean(),
    is_new: z
      .boolean()
      .describe('First acquired after the avatar was last saved.'),
  })
  .meta({ id: 'OwnedItem' });

export type OwnedItem = z.output<typeof ownedItemSchema>;

export const inventorySchema = z
  .object({ items: z.array(ownedItemSchema) })
  .meta({
    id: 'Inventory',
    description: 'Excludes the starter items, which every member owns.',
  });

export type Inventory = z.output<typeof inventorySchema>;
