import { z } from 'zod';
import { languageSchema } from './languages';
import { limits } from './limits';
import { idSchema, nameSchema } from './primitives';

export const roleSchema = z.enum(['worker', 'supervisor']);
export type Role = z.infer<typeof roleSchema>;

export const moduleSchema = z.enum([
  'forms',
  'briefings',
  'diary',
  'daywork',
  'assets',
  'defects',
  'clock',
  'documents',
]);
export type Module = z.infer<typeof moduleSchema>;

/** The signed-in person, with what their organisation has turned on. */
export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  orgName: z.string(),
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  active: z.boolean(),
  admin: z.boolean(),
  modules: z.array(moduleSchema),
});
export type User = z.infer<typeof userSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

export const newPasswordSchema = z
  .string()
  .min(limits.passwordMinCharacters)
  .max(limits.passwordMaxCharacters);

const secretSchema = z.string().min(1).max(512);

/** Where given, the person's mail is written in it from now on. */
const mailLanguageSchema = languageSchema.optional();

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(limits.passwordMaxCharacters),
  device: z.object({ id: idSchema, name: nameSchema }).optional(),
  language: mailLanguageSchema,
});
export type Login = z.infer<typeof loginSchema>;

export const loginReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const refreshSchema = z.object({ refreshToken: secretSchema, language: mailLanguageSchema });
export const refreshReplySchema = loginReplySchema.pick({ accessToken: true });
export const forgotSchema = loginSchema.pick({ email: true });
export const resetSchema = z.object({ token: secretSchema, password: newPasswordSchema });

/** The reply of a call with nothing to return. An empty one could be a Wi-Fi portal's. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const healthSchema = doneSchema.extend({ service: z.literal('toeboard') });
