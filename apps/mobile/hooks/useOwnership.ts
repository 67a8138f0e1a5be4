import { useAccount } from "@/context/account";
import { useStore } from "@/context/store";
import { hasGuestData, mergeGuestData } from "@/storage/account/ownership";
import { combineTwins, findTwins, type Twins } from "@/storage/account/twinBikes";
import { useGarage } from "./useGarage";
import { useLocalQuery } from "./useLocalQuery";

/** What is on this device without being in the signed-in account. */
export interface Unsynced {
  canMerge: boolean;
  guestBikeNames: string[];
  /** Kept from an account that is not signed in. */
  keptBikeNames: string[];
  merge(): Promise<void>;
}

export function useUnsynced(): Unsynced {
  const store = useStore();
  const account = useAccount();
  const { data: isGuestDataHeld = false } = useLocalQuery(["hasGuestData"], hasGuestData);
  const others = useGarage().filter(({ bike }) => bike.ownerId !== account?.userId);
  const namesOf = (isGuests: boolean): string[] =>
    others.filter(({ bike }) => (bike.ownerId === null) === isGuests).map(({ bike }) => bike.name);
  return {
    canMerge: account !== null && isGuestDataHeld,
    guestBikeNames: namesOf(true),
    keptBikeNames: namesOf(false),
    merge: () => store.write(mergeGuestData),
  };
}

export interface HeldTwins extends Twins {
  combine: () => Promise<void>;
}

export function useTwins(): HeldTwins | undefined {
  const store = useStore();
  const twins = findTwins(useGarage().map(({ bike }) => bike));
  return (
    twins && {
      ...twins,
      combine: () => store.write((tx) => combineTwins(tx, twins.first.id, twins.second.id)),
    }
  );
}
