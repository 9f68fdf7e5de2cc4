import { Decimal } from 'decimal.js';
import { z } from 'zod';

import { stripInvisibleCharacters } from './text';

const MINUS_SIGN = '−';
const MAX_DOLLAR_DIGITS = 12;
const CURRENCY_MARKS = /^\s*(?:AUD\s*\$?|AU?\s*\$|\$)\s*|\s*AUD\s*$/gi;
const UNGROUPED_AMOUNT = /^(?:\d+\.?\d*|\.\d+)$/;
const GROUPED_AMOUNT = /^[1-9]\d{0,2}(?:[,\s]\d{3})+(?:\.\d*)?$/;

function groupThousands(digits) {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns the unsigned text of an amount field, such as '1,024.10', or '' for no amount. */
export function formatAmountInput(cents) {
  if (cents === null || cents === undefined) {
    return '';
  }
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${groupThousands(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

export function formatMoney(cents) {
  return `${cents < 0 ? MINUS_SIGN : ''}A$${formatAmountInput(cents)}`;
}

export function formatSignedMoney(cents) {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** Formats like formatMoney, but omits zero cents. */
export function formatRoundMoney(cents) {
  return formatMoney(cents).replace(/\.00$/, '');
}

function describeInvalidAmount(amountText) {
  if (/^[-−–(]/.test(amountText)) {
    return 'Enter an amount without a minus sign.';
  }
  if (/^[\d.,\s]+,\d{1,2}$/.test(amountText)) {
    return 'Use a full stop for cents, like 45.50.';
  }
  return 'Enter an amount in dollars, like 1,250.00.';
}

/** Parses typed or pasted dollars. Returns `{ cents }`, or `{ error }` in the user's words. */
export function parseAmount(text) {
  const amountText = stripInvisibleCharacters(text).replace(CURRENCY_MARKS, '').trim();
  if (amountText === '') {
    return { error: 'Enter an amount.' };
  }
  if (!UNGROUPED_AMOUNT.test(amountText) && !GROUPED_AMOUNT.test(amountText)) {
    return { error: describeInvalidAmount(amountText) };
  }
  const digits = amountText.replace(/[,\s]/g, '');
  const [dollarDigits, centDigits = ''] = digits.split('.');
  if (centDigits.length > 2) {
    return { error: 'Use at most two digits for cents.' };
  }
  if (dollarDigits.length > MAX_DOLLAR_DIGITS) {
    return { error: 'That amount is too large.' };
  }
  return { cents: new Decimal(digits).times(100).toNumber() };
}

/** Returns a zod schema that turns amount text into cents within the inclusive range. */
export function createAmountSchema({ minCents, maxCents }) {
  const rangeMessage = `Enter an amount from ${formatRoundMoney(minCents)} to ${formatRoundMoney(maxCents)}.`;
  return z.string().transform((text, context) => {
    const { cents, error } = parseAmount(text);
    if (error || cents < minCents || cents > maxCents) {
      context.addIssue({ code: 'custom', message: error ?? rangeMessage });
      return z.NEVER;
    }
    return cents;
  });
}

// Leading zeros stay, so that replacing the 5 of '5,000' with a 6 gives '6,000' and not '60'.
function regroupAmountText(text) {
  return text.replace(/^[\d,]+/, (dollars) => {
    const digits = dollars.replaceAll(',', '');
    return digits.startsWith('0') ? digits : groupThousands(digits);
  });
}

/** Returns the character that `longerText` adds to `shorterText`, or null for any other edit. */
function findAddedCharacter(shorterText, longerText) {
  const index = [...longerText].findIndex((character, offset) => character !== shorterText[offset]);
  const remainder = longerText.slice(0, index) + longerText.slice(index + 1);
  return index >= 0 && remainder === shorterText ? longerText[index] : null;
}

/**
 * Groups thousands while the user types. A comma that the user entered is never moved, so
 * '45,50' reaches parseAmount unchanged instead of becoming '4,550'.
 */
export function formatTypedAmount(nextText, previousText) {
  const text = stripInvisibleCharacters(nextText).replace(CURRENCY_MARKS, '');
  if (!/^[\d,]*\.?\d*$/.test(text)) {
    return text;
  }
  const addedCharacter = findAddedCharacter(previousText, text);
  const isKeystroke = addedCharacter
    ? addedCharacter !== ','
    : findAddedCharacter(text, previousText) !== null;
  const hasOnlyGroupingCommas = isKeystroke && regroupAmountText(previousText) === previousText;
  return hasOnlyGroupingCommas || !text.includes(',') ? regroupAmountText(text) : text;
}
