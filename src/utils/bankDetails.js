import { z } from 'zod';

import { stripSeparators } from './identifiers';

const BSB_LENGTH_MESSAGE = 'A BSB has 6 digits.';
const ACCOUNT_LENGTH_MESSAGE = 'An account number has 6 to 9 digits.';

// Both stay strings, so that leading zeros survive. Surplus digits are refused, never removed.
export const bsbSchema = z
  .string()
  .overwrite(stripSeparators)
  .min(1, 'Enter the BSB.')
  .regex(/^\d*$/, 'Use digits only.')
  .min(6, BSB_LENGTH_MESSAGE)
  .max(6, BSB_LENGTH_MESSAGE);

export const accountNumberSchema = z
  .string()
  .overwrite(stripSeparators)
  .min(1, 'Enter the account number.')
  .regex(/^\d*$/, 'Use digits only.')
  .min(6, ACCOUNT_LENGTH_MESSAGE)
  .max(9, ACCOUNT_LENGTH_MESSAGE);
