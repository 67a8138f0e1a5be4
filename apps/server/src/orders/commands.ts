import { toDate } from "@ebike/core/day";
import { plainAmount } from "@ebike/core/shop/money";
import type { Command } from "commander";
import { gte, isNotNull } from "drizzle-orm";
import type { Desk } from "../staff/desk";
import { addListCommand, localMinute } from "../staff/listCommand";
import type { Columns } from "../staff/report";
import { orders, type StoredOrder } from "./tables";

const COLUMNS: Columns<StoredOrder> = {
  Paid: ({ paidAt }) => paidAt && localMinute(paidAt),
  Order: ({ id }) => id,
  Items: ({ lines }) =>
    lines.map(({ qty, name, productId }) => `${qty} x ${name} (${productId})`).join(" + "),
  Total: ({ totalCents, currency }) => plainAmount(totalCents, currency),
  Currency: ({ currency }) => currency,
  Name: ({ contact }) => contact && contact.contactName,
  Address: ({ address }) => address && [address.line1, address.line2].filter(Boolean).join(", "),
  City: ({ address }) => address && address.city,
  Region: ({ address }) => address && address.region,
  Postcode: ({ address }) => address && address.postcode,
  Country: ({ address }) => address && address.country,
  Email: ({ contact }) => contact && contact.contactEmail,
  Phone: ({ contact }) => contact && contact.contactPhone,
  Payment: ({ paymentRef }) => paymentRef,
};

export function addOrdersCommand(program: Command, desk: Desk): void {
  addListCommand(
    program.command("orders").description("list paid orders with their addresses, oldest first"),
    desk,
    {
      sinceHelp: "only those paid on or after this day",
      whenEmpty: "No paid orders.",
      columns: COLUMNS,
      find: (db, since) =>
        db
          .select()
          .from(orders)
          .where(since ? gte(orders.paidAt, toDate(since)) : isNotNull(orders.paidAt))
          .orderBy(orders.paidAt, orders.id),
    },
  );
}
