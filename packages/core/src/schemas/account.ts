import { z } from "zod";
import { emailSchema } from "./contact";
import { idSchema } from "./fields";

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

/** Crockford's alphabet, which leaves out the letters that pass for digits. */
export const RECOVERY_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const RECOVERY_CODE_LENGTH = 20;

/** Forgives what copying by hand does to a code: case, spaces, dashes, O for 0, and I or L for 1. */
export function normaliseRecoveryCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

const recoveryCodeSchema = z.string().max(100).overwrite(normaliseRecoveryCode).min(RECOVERY_CODE_LENGTH);

const passwordSchema = z.string().min(1).max(PASSWORD_LENGTH.max);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = signInSchema.extend({ password: passwordSchema.min(PASSWORD_LENGTH.min) });

/** `password` is the new one. */
export const recoverySchema = signUpSchema.extend({ recoveryCode: recoveryCodeSchema });
export type Recovery = z.infer<typeof recoverySchema>;

export const passwordCheckSchema = signInSchema.pick({ password: true });

export const sessionSchema = z.object({ token: z.string(), userId: idSchema, email: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const issuedCodeSchema = z.object({ recoveryCode: z.string() });
export const sessionWithCodeSchema = sessionSchema.extend(issuedCodeSchema.shape);
