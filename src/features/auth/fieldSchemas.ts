import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 10;

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an e-mail address.')
  .max(320, 'This address is too long.')
  .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an address such as name@company.com.');

export const displayNameSchema = z.string().trim().min(1, 'Enter your name.').max(100, 'Use at most 100 characters.');

export const currentPasswordSchema = z.string().min(1, 'Enter your password.').max(200, 'This password is too long.');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .refine((password) => new TextEncoder().encode(password).length <= 72, 'This password is too long.');
