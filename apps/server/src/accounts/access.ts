import type { Credentials, Recovery, Session } from "@ebike/core/schemas/account";
import { and, eq } from "drizzle-orm";
import type { Database } from "../database/database";
import type { AppContext } from "../domain";
import { ApiError } from "../http/apiError";
import { hashPassword, isPasswordOf } from "./passwords";
import { hashSecret, newRecoveryCode } from "./secrets";
import { accountGone } from "./signedIn";
import { tokens, users } from "./tables";
import { issueToken } from "./tokens";

type User = typeof users.$inferSelect;
type SessionWithCode = Session & { recoveryCode: string };

async function openSession(tx: Database, { id, email }: User, now: number): Promise<Session> {
  return { token: await issueToken(tx, id, now), userId: id, email };
}

export async function requireUser(db: Database, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw accountGone();
  return user;
}

export async function signUp({ db, clock }: AppContext, given: Credentials): Promise<SessionWithCode> {
  const passwordHash = await hashPassword(given.password);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email: given.email, passwordHash, recoveryHash, createdAt: new Date(clock()) })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError(409, "emailTaken", "This email already has an account");
    return { ...(await openSession(tx, user, clock())), recoveryCode };
  });
}

export async function signIn({ db, clock }: AppContext, given: Credentials): Promise<Session> {
  const refusal = new ApiError(401, "wrongCredentials", "The email or the password is wrong");
  const [user] = await db.select().from(users).where(eq(users.email, given.email));
  if (!(await isPasswordOf(given.password, user?.passwordHash)) || !user) throw refusal;
  return db.transaction(async (tx) => {
    // A reset while the hash was being checked must not leave a token behind for the old password.
    const [current] = await tx.select().from(users).where(eq(users.id, user.id)).for("share");
    if (current?.passwordHash !== user.passwordHash) throw refusal;
    return openSession(tx, user, clock());
  });
}

/** Uses the code up, and signs every other device out. */
export async function recover({ db, clock }: AppContext, given: Recovery): Promise<SessionWithCode> {
  const passwordHash = await hashPassword(given.password);
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  return db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ passwordHash, recoveryHash })
      .where(and(eq(users.email, given.email), eq(users.recoveryHash, hashSecret(given.recoveryCode))))
      .returning();
    if (!user) throw new ApiError(401, "wrongRecoveryCode", "The email or the recovery code is wrong");
    await tx.delete(tokens).where(eq(tokens.userId, user.id));
    return { ...(await openSession(tx, user, clock())), recoveryCode };
  });
}

export async function replaceRecoveryCode(db: Database, user: User, password: string): Promise<string> {
  // Not 401, which would sign the rider out for a typing mistake.
  if (!(await isPasswordOf(password, user.passwordHash))) {
    throw new ApiError(403, "wrongPassword", "The password is wrong");
  }
  const { recoveryCode, recoveryHash } = newRecoveryCode();
  const replaced = await db
    .update(users)
    .set({ recoveryHash })
    .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
    .returning({ id: users.id });
  if (replaced.length === 0) throw new ApiError(403, "wrongPassword", "The password has just been changed");
  return recoveryCode;
}
