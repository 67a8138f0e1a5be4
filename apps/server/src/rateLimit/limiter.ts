import { createHash } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../domain";
import { ApiError } from "../http/apiError";
import { rateWindows } from "./tables";

export interface RateRule {
  name: string;
  max: number;
  windowMs: number;
  /** 429 unless given. */
  status?: 429 | 503;
}

export interface RateLimiter {
  /** Counts one use, and refuses with the code `rateLimited` past the limit. Call it outside transactions. */
  take: (subject: string) => Promise<void>;
  reset: (subject: string) => Promise<void>;
}

/** Counts in the database, so that all processes share one allowance. A window opens at its first use. */
export function rateLimiter({ db, clock }: Pick<AppContext, "db" | "clock">, rule: RateRule): RateLimiter {
  const hasEnded = sql`${rateWindows.endsAt} <= ${sql.placeholder("now")}`;
  const count = db
    .insert(rateWindows)
    .values({ key: sql.placeholder("key"), uses: 1, endsAt: sql.placeholder("endsAt") })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        uses: sql`case when ${hasEnded} then 1 else ${rateWindows.uses} + 1 end`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning({
      uses: rateWindows.uses,
      endsAt: rateWindows.endsAt,
      // A count lost in a crash is harmless, so this one statement does not wait for the disk.
      unflushed: sql`set_config('synchronous_commit', 'off', true)`,
    })
    .prepare("count_use");

  function keyOf(subject: string): string {
    return createHash("sha256").update(`${rule.name}\n${subject}`).digest("base64url");
  }

  return {
    async take(subject: string): Promise<void> {
      const now = clock();
      const [window] = await count.execute({ key: keyOf(subject), now, endsAt: now + rule.windowMs });
      if (!window || window.uses <= rule.max) return;
      throw new ApiError(rule.status ?? 429, "rateLimited", "Too many attempts. Try again later.", {
        "retry-after": String(Math.ceil((window.endsAt - now) / 1_000)),
      });
    },
    async reset(subject: string): Promise<void> {
      await db.delete(rateWindows).where(eq(rateWindows.key, keyOf(subject)));
    },
  };
}
