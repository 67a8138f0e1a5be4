import { stringify } from "csv-stringify/sync";
import stringWidth from "string-width";
import { printable } from "./printable";

/** A report's columns, by heading. */
export type Columns<Row> = Record<string, (row: Row) => string | number | null>;

function asTable(lines: string[][]): string {
  const measured = lines.map((cells) => cells.map((text) => ({ text, width: stringWidth(text) })));
  const widths: number[] = [];
  for (const cells of measured) {
    cells.forEach(({ width }, column) => (widths[column] = Math.max(widths[column] ?? 0, width)));
  }
  return measured
    .map((cells) => cells.map(({ text, width }, column) => text + " ".repeat((widths[column] ?? 0) - width)))
    .map((cells) => `${cells.join("  ").trimEnd()}\n`)
    .join("");
}

/** A table that is safe in a terminal, or CSV that is safe there and in a spreadsheet. */
export function formatReport<Row>(
  rows: readonly Row[],
  columns: Columns<Row>,
  { csv }: { csv?: boolean },
): string {
  const readers = Object.values(columns);
  const lines = [
    Object.keys(columns),
    ...rows.map((row) => readers.map((read) => printable(String(read(row) ?? "")))),
  ];
  if (!csv) return asTable(lines);
  // The mark tells Excel that this is UTF-8. Quotes keep a cell whole where semicolons separate too.
  return stringify(lines, { bom: true, quoted: true, escape_formulas: true, record_delimiter: "windows" });
}
