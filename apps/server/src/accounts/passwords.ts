import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from "node:crypto";
import { promisify } from "node:util";

// One of OWASP's equally strong settings for scrypt. This one takes 16 MB for each hash in progress.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function derive(password: string, salt: string, cost: ScryptOptions): Promise<Buffer> {
  // Keyboards differ in how they compose an accented letter.
  return runScrypt(password.normalize("NFKC"), salt, KEY_BYTES, cost);
}

/** The cost is stored with each hash, so that it can be raised without breaking older ones. */
function formatHash(salt: string, key: Buffer): string {
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
}

const MATCHES_NOTHING = formatHash("", Buffer.alloc(KEY_BYTES));

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString("base64url");
  return formatHash(salt, await derive(password, salt, COST));
}

/** Takes as long without a hash as with one, so the time does not tell whether an account exists. */
export async function isPasswordOf(password: string, hash: string = MATCHES_NOTHING): Promise<boolean> {
  const [, N, r, p, salt = "", key = ""] = hash.split("$");
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}
