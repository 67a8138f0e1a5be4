import { catalogue } from "./catalogue/domain";
import type { Domain } from "./domain";
import { rateLimit } from "./rateLimit/domain";
import { requests } from "./requests/domain";

// prettier-ignore
export const DOMAINS: readonly Domain[] = [
  rateLimit,
  catalogue,
  requests,
];
