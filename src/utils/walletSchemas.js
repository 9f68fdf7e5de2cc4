import { z } from 'zod';

import { createAmountSchema } from './money';

export const TOPUP_LIMITS = { minCents: 1000, maxCents: 5_000_000 };

export const topupSchema = z.object({
  amount: createAmountSchema(TOPUP_LIMITS),
  saveCard: z.boolean(),
});

export const autoRefillSchema = z.discriminatedUnion('autoRefillOn', [
  z.object({ autoRefillOn: z.literal(false) }),
  z
    .object({
      autoRefillOn: z.literal(true),
      trigger: createAmountSchema({ minCents: 100, maxCents: TOPUP_LIMITS.maxCents }),
      amount: createAmountSchema(TOPUP_LIMITS),
      cardId: z.string({ error: 'Choose a card for auto refill.' }),
    })
    .refine(({ trigger, amount }) => amount >= trigger, {
      path: ['amount'],
      error: 'The refill must be at least the amount above.',
    }),
]);

export const lowBalanceAlertSchema = z.object({
  threshold: createAmountSchema({ minCents: 0, maxCents: 100_000_000 }),
  lowAlertPush: z.boolean(),
  lowAlertEmail: z.boolean(),
});
