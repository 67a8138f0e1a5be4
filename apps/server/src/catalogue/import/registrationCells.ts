import { plusDays, type Day } from "@ebike/core/day";
import { EARLIEST_DAY } from "@ebike/core/limits";
import { serialSchema } from "@ebike/core/schemas/fields";
import { SERIAL_RULE } from "../serialRule";
import { meaningsOf, ordersFitting, type DateOrder, type Meanings } from "./dateSpellings";
import type { ImportContext } from "./section";

/** The cell's value, or the rest of a sentence that says what is wrong with it. */
export type CellResult = string | { problem: string };
export type CellReader = (cell: string) => CellResult;

const NOT_A_DATE = { problem: "is not a date. Write it as YYYY-MM-DD." };
const DAY_NUMBER = {
  problem: "is a spreadsheet's day number. Format the column as a date and save it again.",
};

export function readSerialCell(cell: string): CellResult {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell)) {
    return {
      problem: "was turned into a number by the spreadsheet. Format the column as text and enter it again.",
    };
  }
  return serialSchema.safeParse(cell).data ?? { problem: `must be ${SERIAL_RULE}` };
}

export function modelCellReader({ modelIds }: ImportContext): CellReader {
  const spellings = new Map<string, CellResult>();
  for (const id of modelIds) {
    const folded = id.toLowerCase();
    spellings.set(
      folded,
      spellings.has(folded) ? { problem: "matches two models that differ only in case" } : id,
    );
  }
  const unknown = { problem: "is not in the catalogue. Import the model first, or add --models." };
  return (cell) => (modelIds.has(cell) ? cell : (spellings.get(cell.toLowerCase()) ?? unknown));
}

function saleDateOf(meanings: Meanings, orders: readonly DateOrder[], latest: Day): CellResult {
  const possible = orders.filter((order) => meanings[order]);
  const [day, ...others] = new Set(possible.map((order) => meanings[order]));
  if (!day) return NOT_A_DATE;
  if (others.length > 0) {
    const options = possible.map((order) => `--dates ${order}`).join(" or ");
    return { problem: `could be ${[day, ...others].join(" or ")}. Add ${options}.` };
  }
  if (day < EARLIEST_DAY) return { problem: `is before ${EARLIEST_DAY}` };
  return day > latest ? { problem: "is in the future" } : day;
}

export function saleDateCellReader(
  column: readonly string[],
  { dateOrder, today, remark }: ImportContext,
): CellReader {
  const spellings = [...new Set(column)].map((cell) => ({ cell, meanings: meaningsOf(cell) }));
  const orders = dateOrder ? [dateOrder] : ordersFitting(spellings.map(({ meanings }) => meanings));
  if (!dateOrder && orders.length === 1)
    remark(`Reading dates ${orders[0]}, the only order that fits them all.\n`);
  // A shop east of here is already in tomorrow.
  const latest = plusDays(today, 1);
  const days = new Map(spellings.map(({ cell, meanings }) => [cell, saleDateOf(meanings, orders, latest)]));
  return (cell) => (/^\d{5}([.,]\d+)?$/.test(cell) ? DAY_NUMBER : (days.get(cell) ?? NOT_A_DATE));
}
