import { createContext, use, type PropsWithChildren, type ReactNode } from "react";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { readSignedInUser, type SignedInUser } from "@/storage/account/signedInUser";

const AccountContext = createContext<SignedInUser | null>(null);

/** Reads the database only, and after the first screen, so launch waits for neither it nor the keychain. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const { data = null } = useLocalQuery(["signedInUser"], readSignedInUser);
  return <AccountContext value={data}>{children}</AccountContext>;
}

/** Null for a guest. */
export function useAccount(): SignedInUser | null {
  return use(AccountContext);
}
