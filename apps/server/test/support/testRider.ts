import { randomUUID } from "node:crypto";
import { pageSchema, pushReplySchema, type Push, type RecordSet } from "@ebike/core/schemas/sync";
import { PUSH_PATHS, type RecordType } from "@ebike/core/sync/recordTypes";
import type { InjectOptions } from "fastify";
import { hashPassword } from "../../src/accounts/passwords";
import { users } from "../../src/accounts/tables";
import { issueToken } from "../../src/accounts/tokens";
import { inBatches } from "./sampleRecords";
import type { TestServer } from "./testServer";

export const PASSWORD = "a long test password";
let passwordHash: Promise<string> | undefined;

export type TestRider = Awaited<ReturnType<typeof addRider>>;

/** An account and a token, without the time that signing up spends on hashing. */
export async function addRider({ app, db }: TestServer, now = Date.now()) {
  const userId = randomUUID();
  const email = `${userId}@example.com`;
  await db.insert(users).values({
    id: userId,
    email,
    passwordHash: await (passwordHash ??= hashPassword(PASSWORD)),
    recoveryHash: "",
    createdAt: new Date(now),
  });
  const token = await issueToken(db, userId, now);

  const call = (method: InjectOptions["method"], url: string, payload?: object) =>
    app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
  const push = async (type: RecordType, body: Partial<Push>) =>
    pushReplySchema.parse((await call("PUT", PUSH_PATHS[type], body)).json());
  const pull = async (after = 0) => pageSchema.parse((await call("GET", `/sync?after=${after}`)).json());

  async function pushAll(set: RecordSet) {
    for (const { type, records } of inBatches(set)) await push(type, { records });
  }

  return { userId, email, token, call, push, pull, pushAll };
}
