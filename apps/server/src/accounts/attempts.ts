import type { FastifyRequest } from "fastify";
import type { AppContext } from "../domain";
import { clientAddress } from "../rateLimit/clientAddress";
import { rateLimiter, type RateRule } from "../rateLimit/limiter";

const WINDOW_MS = 15 * 60_000;

export const ADDRESS_RULE: RateRule = { name: "auth-address", max: 100, windowMs: WINDOW_MS };
// The tight limit is on an email at an address, so one stranger's guesses do not lock a rider out.
export const GUESS_RULE: RateRule = { name: "auth-guess", max: 10, windowMs: WINDOW_MS };
export const EMAIL_RULE: RateRule = { name: "auth-email", max: 50, windowMs: WINDOW_MS };

type Caller = Pick<FastifyRequest, "ip">;

export interface AttemptLimits {
  /** For a call that costs a password hash. */
  count: (caller: Caller) => Promise<void>;
  /** For a call that also tests a secret of `email`. A `check` that does not throw clears the guesses. */
  guess: <Result>(caller: Caller, email: string, check: () => Promise<Result>) => Promise<Result>;
}

export function attemptLimits(context: AppContext): AttemptLimits {
  const byAddress = rateLimiter(context, ADDRESS_RULE);
  const byGuesser = rateLimiter(context, GUESS_RULE);
  const byEmail = rateLimiter(context, EMAIL_RULE);
  const count = (caller: Caller): Promise<void> => byAddress.take(clientAddress(caller));

  async function guess<Result>(caller: Caller, email: string, check: () => Promise<Result>): Promise<Result> {
    const guesser = `${clientAddress(caller)} ${email}`;
    await count(caller);
    await byGuesser.take(guesser);
    await byEmail.take(email);
    const result = await check();
    await Promise.all([byGuesser.reset(guesser), byEmail.reset(email)]);
    return result;
  }

  return { count, guess };
}
