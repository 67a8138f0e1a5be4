import type { TokenVault } from "@/types/tokenVault";

const KEY = "token";

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  save: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
