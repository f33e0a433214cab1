// The rules that the account forms check before they ask the server.
import { z } from 'zod';

import { MIN_PASSWORD_LENGTH } from '../services/account';

const email = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address.')
  .regex(
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    'Enter an e-mail address like name@example.com.'
  );

const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = z.object({
  email,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({
  displayName: z.string(),
  email,
  password: newPassword,
});

export const passwordSchema = z.object({
  currentPassword: z.string(),
  password: newPassword,
});
