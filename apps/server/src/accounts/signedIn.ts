import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { Database } from "../database/database";
import { ApiError } from "../http/apiError";
import { users } from "./tables";
import { bearerToken, claimedUserId } from "./tokens";

const CHALLENGE = { "www-authenticate": "Bearer" };

export const NEEDS_TOKEN = [{ bearer: [] }];

function signedOut(): ApiError {
  return new ApiError(401, "signedOut", "Sign in to do this", CHALLENGE);
}

/** Tells the rider's other phones that their bikes are a guest's again. */
export function accountGone(): ApiError {
  return new ApiError(401, "accountGone", "This account has been deleted", CHALLENGE);
}

/** A route's `onRequest` hook, which refuses a guest before the body is read. */
export function refuseGuests(
  db: Database,
): (request: Pick<FastifyRequest, "userId" | "headers">) => Promise<void> {
  return async (request) => {
    if (request.userId !== null) return;
    const claimed = claimedUserId(bearerToken(request));
    const isGone = claimed !== undefined && (await db.$count(users, eq(users.id, claimed))) === 0;
    throw isGone ? accountGone() : signedOut();
  };
}

export function signedInUserId({ userId }: Pick<FastifyRequest, "userId">): string {
  if (userId === null) throw signedOut();
  return userId;
}
