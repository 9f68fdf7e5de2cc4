import { z } from 'zod';

export const CODE_LENGTH = 6;

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .max(254, 'That email address is too long.')
    .regex(z.regexes.html5Email, 'Enter an email address like name@business.com.au.')
    .regex(/@.+\./, 'Enter an email address like name@business.com.au.'),
});

/** Takes the code from typed or pasted text, such as "481 207" or "Your code is 481207". */
export function extractSignInCode(text) {
  const completeCode = /(?:^|\D)(\d{3})[ -]?(\d{3})(?!\d)/.exec(text);
  return completeCode
    ? completeCode[1] + completeCode[2]
    : text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns `{ email, code }` for `billwren://sign-in?email=&code=`, and null for any other URL. */
export function parseSignInLink(url) {
  const match = /\/sign-in\/?\?([^#]*)/.exec(url ?? '');
  const query = new URLSearchParams(match?.[1] ?? '');
  const { data } = signInSchema.safeParse({ email: query.get('email') });
  const code = query.get('code') ?? '';
  return data && /^\d{6}$/.test(code) ? { email: data.email, code } : null;
}
