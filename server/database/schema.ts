import { isNotNull } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const storeEnum = pgEnum('store', ['apple', 'google']);
export const purchaseStatusEnum = pgEnum('purchase_status', ['purchased', 'refunded']);

export const purchases = pgTable(
  'purchases',
  {
    /** SHA-256 of the store's identifier, so that a leaked row cannot be submitted as a proof. */
    purchaseHash: text('purchase_hash').primaryKey(),
    store: storeEnum('store').notNull(),
    status: purchaseStatusEnum('status').notNull(),
    /** When `status` was true at the store. It orders reports that arrive out of order. */
    statusAt: timestamp('status_at', { withTimezone: true }).notNull(),
    entitlementToken: uuid('entitlement_token').notNull().unique().defaultRandom(),
    /** Kept only until Play has accepted the acknowledgement. */
    unacknowledgedPlayToken: text('unacknowledged_play_token'),
  },
  (table) => [
    index('purchases_unacknowledged_index')
      .on(table.unacknowledgedPlayToken)
      .where(isNotNull(table.unacknowledgedPlayToken)),
  ],
);
