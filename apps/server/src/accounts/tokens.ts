import { randomBytes } from "node:crypto";
import { idSchema } from "@ebike/core/schemas/fields";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { Database } from "../database/database";
import type { Api, AppContext } from "../domain";
import { repeatWhileServing } from "../http/repeatWhileServing";
import { hashSecret } from "./secrets";
import { tokens } from "./tables";

const DAY_MS = 24 * 60 * 60_000;
const SWEEP_EVERY_MS = 60 * 60_000;

/** Counted from the last day on which the token was used. */
export const TOKEN_LIFETIME_MS = 90 * DAY_MS;

export function bearerToken({ headers }: Pick<FastifyRequest, "headers">): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1];
}

/** Whom a token says that it was issued to. That proves nothing. */
export function claimedUserId(token: string | undefined): string | undefined {
  return idSchema.safeParse(token?.split(".")[0]).data;
}

export async function issueToken(db: Database, userId: string, now: number): Promise<string> {
  const token = `${userId}.${randomBytes(32).toString("base64url")}`;
  await db.insert(tokens).values({ hash: hashSecret(token), userId, expiresAt: now + TOKEN_LIFETIME_MS });
  return token;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, hashSecret(token)));
}

/** Sets `request.userId` on every API route. A stale token is left to each route to refuse or not. */
export function recogniseTokens(api: Api, { db, clock }: AppContext): void {
  const findToken = db
    .select()
    .from(tokens)
    .where(and(eq(tokens.hash, sql.placeholder("hash")), gt(tokens.expiresAt, sql.placeholder("now"))))
    .prepare("find_token");

  api.addHook("onRequest", async (request) => {
    const token = bearerToken(request);
    if (token === undefined) return;
    const now = clock();
    const [found] = await findToken.execute({ hash: hashSecret(token), now });
    if (!found) return;
    request.userId = found.userId;
    const expiresAt = now + TOKEN_LIFETIME_MS;
    if (expiresAt - found.expiresAt > DAY_MS) {
      await db.update(tokens).set({ expiresAt }).where(eq(tokens.hash, found.hash));
    }
  });

  repeatWhileServing(api, SWEEP_EVERY_MS, () => db.delete(tokens).where(lte(tokens.expiresAt, clock())));
}
