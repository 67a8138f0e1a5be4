import { randomUUID } from "node:crypto";
import { exportFileSchema } from "@ebike/core/schemas/exportFile";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { ADDRESS_RULE, EMAIL_RULE, GUESS_RULE } from "../src/accounts/attempts";
import { EXPORT_RULE } from "../src/accounts/dataRoutes";
import { tokens, users } from "../src/accounts/tables";
import { TOKEN_LIFETIME_MS } from "../src/accounts/tokens";
import { rateLimiter, type RateRule } from "../src/rateLimit/limiter";
import { serviceRequests } from "../src/requests/tables";
import { records } from "../src/sync/tables";
import { sampleReading, sampleRecords } from "./support/sampleRecords";
import { sampleRequest } from "./support/sampleRequest";
import { addRider, PASSWORD } from "./support/testRider";
import { startTestServer } from "./support/testServer";

let now = Date.parse("2027-01-06T12:00:00Z");
const server = await startTestServer({ clock: () => now });
afterAll(server.close);
beforeEach(() => void (now += GUESS_RULE.windowMs));

const post = (path: string, payload: object, remoteAddress?: string) =>
  server.app.inject({ method: "POST", url: `/auth/${path}`, payload, remoteAddress });
const signUp = async (email = `${randomUUID()}@example.com`, password = PASSWORD) =>
  (await post("sign-up", { email, password })).json();
const pullWith = (token: string) =>
  server.app.inject({ url: "/sync", headers: { authorization: `Bearer ${token}` } });
const outcome = (reply: Awaited<ReturnType<typeof post>>) => [reply.statusCode, reply.json().code];

async function useUp(rule: RateRule, subject: string, uses = rule.max) {
  const limiter = rateLimiter({ db: server.db, clock: () => now }, rule);
  for (let use = 0; use < uses; use++) await limiter.take(subject);
}

describe("signing up and in", () => {
  it("ignores an email's case and surrounding spaces", async () => {
    const { userId, email } = await signUp("  Rider@Example.COM ");
    expect(email).toBe("rider@example.com");
    const session = (await post("sign-in", { email: "RIDER@example.com\u00a0", password: PASSWORD })).json();
    expect(session).toEqual({ userId, email, token: expect.any(String) });
    expect((await pullWith(session.token)).statusCode).toBe(200);
    const again = await post("sign-up", { email: " rider@EXAMPLE.com", password: "another password" });
    expect(outcome(again)).toEqual([409, "emailTaken"]);
  });

  it("answers a wrong password and an unknown email alike, and creates no account", async () => {
    const { email } = await addRider(server, now);
    const wrong = await post("sign-in", { email, password: `${PASSWORD} ` });
    const unknown = await post("sign-in", { email: "nobody@example.com", password: PASSWORD });
    expect(outcome(wrong)).toEqual([401, "wrongCredentials"]);
    expect([unknown.statusCode, unknown.body]).toEqual([401, wrong.body]);
    expect(await server.db.$count(users, eq(users.email, "nobody@example.com"))).toBe(0);
  });

  it("takes an accented password however the keyboard composes it", async () => {
    const { email } = await signUp(undefined, "v\u00e9lo \u00e9lectrique");
    expect((await post("sign-in", { email, password: "ve\u0301lo e\u0301lectrique" })).statusCode).toBe(200);
  });

  it.each(["1234567", "x".repeat(201)])(
    "refuses a password outside 8 to 200 characters",
    async (password) => {
      expect(await signUp(undefined, password)).toMatchObject({
        message: expect.stringMatching(/^password/),
      });
    },
  );

  it("stores only hashes, and salts the password's", async () => {
    const [first, second] = [await signUp(), await signUp()];
    const accounts = await server.db.select().from(users);
    const stored = JSON.stringify([accounts, await server.db.select().from(tokens)]);
    for (const secret of [PASSWORD, first.token.slice(-40), first.recoveryCode.replaceAll("-", "")])
      expect(stored).not.toContain(secret);
    const [one, other] = [first, second].map(({ userId }) => accounts.find(({ id }) => id === userId));
    expect(one?.passwordHash).toMatch(/^scrypt\$16384\$8\$5\$/);
    expect(one?.passwordHash).not.toBe(other?.passwordHash);
  });

  it("attaches nothing to an account by its email", async () => {
    const request = sampleRequest({ contactEmail: "guest@example.com" });
    await server.app.inject({ method: "POST", url: "/service-requests", payload: request });
    const headers = { authorization: `Bearer ${(await signUp(request.contactEmail)).token}` };
    expect((await server.app.inject({ url: "/export", headers })).json().serviceRequests).toEqual([]);
    await server.app.inject({ method: "DELETE", url: "/account", headers });
    expect(await server.db.$count(serviceRequests, eq(serviceRequests.id, request.id))).toBe(1);
  });
});

describe("rate limits", () => {
  it("stops guesses at one email from one address, without locking the rider out elsewhere", async () => {
    const { email, recoveryCode } = await signUp();
    for (let guess = 0; guess < GUESS_RULE.max; guess++)
      expect((await post("sign-in", { email, password: `guess ${guess}` })).statusCode).toBe(401);

    const right = { email: email.toUpperCase(), password: PASSWORD };
    expect(outcome(await post("sign-in", right))).toEqual([429, "rateLimited"]);
    expect((await post("sign-in", right, "192.0.2.7")).statusCode).toBe(200);
    expect((await post("recover", { ...right, recoveryCode })).statusCode).toBe(200);
    now += GUESS_RULE.windowMs;
    expect((await post("sign-in", right)).statusCode).toBe(200);
  });

  it("forgets wrong guesses after a right one", async () => {
    const { email } = await addRider(server, now);
    await useUp(GUESS_RULE, `127.0.0.1 ${email}`, GUESS_RULE.max - 1);
    await post("sign-in", { email, password: PASSWORD });
    expect((await post("sign-in", { email, password: PASSWORD })).statusCode).toBe(200);
  });

  it("stops guesses at one email from many addresses", async () => {
    const { email } = await addRider(server, now);
    await useUp(EMAIL_RULE, email);
    expect((await post("sign-in", { email, password: PASSWORD }, "192.0.2.8")).statusCode).toBe(429);
  });

  it.each(["sign-up", "sign-in", "recover"])("limits %s by address", async (path) => {
    await useUp(ADDRESS_RULE, "127.0.0.1");
    const body = { email: "new@example.com", password: PASSWORD, recoveryCode: "0".repeat(20) };
    expect((await post(path, body)).statusCode).toBe(429);
  });

  it("limits exports by account", async () => {
    const rider = await addRider(server, now);
    await useUp(EXPORT_RULE, rider.userId);
    expect((await rider.call("GET", "/export")).statusCode).toBe(429);
  });
});

describe("tokens", () => {
  it("expire 90 days after their last use", async () => {
    const { token } = await addRider(server, now);
    for (let use = 0; use < 2; use++) {
      now += TOKEN_LIFETIME_MS - 1;
      expect((await pullWith(token)).statusCode).toBe(200);
    }
    now += TOKEN_LIFETIME_MS;
    expect(outcome(await pullWith(token))).toEqual([401, "signedOut"]);
  });

  it("end one at a time on sign-out", async () => {
    const rider = await addRider(server, now);
    const other = (await post("sign-in", { email: rider.email, password: PASSWORD })).json();
    expect((await rider.call("POST", "/auth/sign-out")).statusCode).toBe(204);
    expect((await rider.call("POST", "/auth/sign-out")).statusCode).toBe(204);
    expect(outcome(await pullWith(rider.token))).toEqual([401, "signedOut"]);
    expect((await pullWith(other.token)).statusCode).toBe(200);
  });
});

describe("the recovery code", () => {
  it("resets the password once, and signs every device out", async () => {
    const { email, token, recoveryCode } = await signUp();
    expect(recoveryCode).toMatch(/^(\w{4}-){4}\w{4}$/);
    const copiedByHand = ` ${recoveryCode.toLowerCase().replaceAll("-", " ").replaceAll("0", "o")}\n`;
    const reset = { email, password: "a new password", recoveryCode: copiedByHand };
    const session = (await post("recover", reset)).json();

    expect((await pullWith(token)).statusCode).toBe(401);
    expect((await pullWith(session.token)).statusCode).toBe(200);
    expect((await post("sign-in", { email, password: PASSWORD })).statusCode).toBe(401);
    expect((await post("sign-in", reset)).statusCode).toBe(200);
    expect(outcome(await post("recover", reset))).toEqual([401, "wrongRecoveryCode"]);
    expect((await post("recover", { ...reset, recoveryCode: session.recoveryCode })).statusCode).toBe(200);
  });

  it("leaves no token to a sign-in that races the reset", async () => {
    const { email, recoveryCode } = await signUp();
    const [, ...signIns] = await Promise.all([
      post("recover", { email, password: "a new password", recoveryCode }),
      ...Array.from({ length: 5 }, () => post("sign-in", { email, password: PASSWORD })),
    ]);
    for (const reply of signIns) expect((await pullWith(reply.json().token)).statusCode).toBe(401);
  });

  it("can be replaced by someone who has the token and the password", async () => {
    const rider = await addRider(server, now);
    const replace = (password: string) => rider.call("POST", "/auth/recovery-code", { password });
    expect(outcome(await replace("not the password"))).toEqual([403, "wrongPassword"]);
    const [first, second] = [(await replace(PASSWORD)).json(), (await replace(PASSWORD)).json()];
    const reset = { email: rider.email, password: PASSWORD };
    expect((await post("recover", { ...reset, ...first })).statusCode).toBe(401);
    expect((await post("recover", { ...reset, ...second })).statusCode).toBe(200);
  });
});

describe("GET /export", () => {
  it("holds the live records, the email and the requests, and no secret", async () => {
    const rider = await addRider(server, now);
    const set = sampleRecords(3);
    const request = sampleRequest();
    await rider.pushAll(set);
    await rider.call("POST", "/service-requests", request);
    await rider.push("readings", {
      deleted: set.readings.splice(1, 1),
      records: [sampleReading(randomUUID())],
    });

    const file = exportFileSchema.parse((await rider.call("GET", "/export")).json());
    const moment = new Date(now).toISOString();
    expect(file).toMatchObject({
      ...set,
      version: 1,
      exportedAt: moment,
      serviceRequests: [{ id: request.id }],
    });
    expect(file.account).toEqual({ email: rider.email, createdAt: moment });
  });
});

describe("DELETE /account", () => {
  it("removes its records, requests and tokens, and frees the email", async () => {
    const rider = await addRider(server, now);
    await rider.pushAll(sampleRecords());
    await rider.call("POST", "/service-requests", sampleRequest());
    const counts = () =>
      Promise.all(
        [records, serviceRequests, tokens].map((table) =>
          server.db.$count(table, eq(table.userId, rider.userId)),
        ),
      );
    expect(await counts()).toEqual([9, 1, 1]);

    expect((await rider.call("DELETE", "/account")).statusCode).toBe(204);
    expect(await counts()).toEqual([0, 0, 0]);
    expect(outcome(await pullWith(rider.token))).toEqual([401, "accountGone"]);
    expect((await pullWith((await signUp(rider.email)).token)).json()).toMatchObject({
      bikes: [],
      cursor: 0,
    });
  });
});
