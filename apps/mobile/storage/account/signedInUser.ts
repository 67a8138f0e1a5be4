import type { Db } from "../store";
import { activeAccount } from "../tables/account";

export interface SignedInUser {
  userId: string;
  email: string;
}

export async function readSignedInUser(db: Db): Promise<SignedInUser | null> {
  const [user] = await db
    .select({ userId: activeAccount.userId, email: activeAccount.email })
    .from(activeAccount);
  return user ?? null;
}
