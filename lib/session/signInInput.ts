import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;

/** The limit of RFC 5321, section 4.5.3.1. */
const MAX_EMAIL_LENGTH = 254;

export const INVALID_EMAIL_MESSAGE = 'Enter an address like name@company.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  // Only the outline: the server has the full rule, which allows international addresses.
  .regex(/^[^\s@,]+@[^\s@,]+\.[^\s@,.]+$/, INVALID_EMAIL_MESSAGE);

export const codeSchema = z.string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits`);

/** Reads a code as it is typed or pasted, such as "204 817" or the mail's subject. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** The server answers alike for a wrong and an expired code, so `codeAgeMs` tells them apart. */
export function describeRejectedCode(codeAgeMs: number): string {
  return codeAgeMs >= CODE_LIFETIME_MIN * 60_000
    ? 'That code has expired. Send a new one.'
    : 'That code isn’t right. Check your latest email.';
}
