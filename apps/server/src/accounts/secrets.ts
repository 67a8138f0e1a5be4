import { hash, randomInt } from "node:crypto";
import { RECOVERY_ALPHABET, RECOVERY_CODE_LENGTH } from "@ebike/core/schemas/account";

/** Tokens and recovery codes are long and random, so a fast hash protects them. */
export function hashSecret(secret: string): string {
  return hash("sha256", secret);
}

export function newRecoveryCode(): { recoveryCode: string; recoveryHash: string } {
  const letters = Array.from({ length: RECOVERY_CODE_LENGTH }, () =>
    RECOVERY_ALPHABET.charAt(randomInt(RECOVERY_ALPHABET.length)),
  ).join("");
  return { recoveryCode: letters.replace(/.{4}(?=.)/g, "$&-"), recoveryHash: hashSecret(letters) };
}
