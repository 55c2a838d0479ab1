import { z } from 'zod';
import { genderSchema } from './voice';

export const themeChoiceSchema = z.enum(['system', 'light', 'dark']);
export type ThemeChoice = z.infer<typeof themeChoiceSchema>;

export const preferencesSchema = z.object({
  theme: themeChoiceSchema,
  defaultSpeed: z.number(),
  autoDownloadWifi: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const accountSchema = preferencesSchema.extend({
  id: z.uuid(),
  email: z.string(),
  createdAt: z.iso.datetime(),
  voiceGender: genderSchema.describe('For the languages whose voice has not been chosen'),
});
export type Account = z.infer<typeof accountSchema>;

export const accountPatchSchema = preferencesSchema.extend({ voiceGender: genderSchema }).partial();
export type AccountPatch = z.infer<typeof accountPatchSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const googleSignInSchema = z.object({ idToken: z.string().min(1).max(8192) });

export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email: z.string().trim().toLowerCase().max(254).pipe(z.email()) });
export const codeSignInSchema = codeRequestSchema.extend({
  code: z.string().max(40).describe('Spaces and dashes are ignored'),
});
