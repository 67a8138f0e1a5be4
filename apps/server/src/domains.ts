import { accounts } from "./accounts/domain";
import { catalogue } from "./catalogue/domain";
import type { Domain } from "./domain";
import { orders } from "./orders/domain";
import { products } from "./products/domain";
import { rateLimit } from "./rateLimit/domain";
import { requests } from "./requests/domain";
import { sync } from "./sync/domain";

// prettier-ignore
export const DOMAINS: readonly Domain[] = [
  rateLimit,
  accounts,
  sync,
  catalogue,
  requests,
  products,
  orders,
];
