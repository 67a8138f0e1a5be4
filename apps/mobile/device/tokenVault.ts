import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { TokenVault } from "@/types/tokenVault";

const KEY = "token";

export const tokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  // Readable with the screen locked, and not carried to another phone by a backup.
  save: (token) => setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
};
