import { CsvError, parse } from "csv-parse/sync";

export interface SheetRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Record<Column, string>;
}

export interface Sheet<Column extends string> {
  rows: SheetRow<Column>[];
  problems: string[];
}

/** For each column, the headings that it may have, best first: in lower case, with letters and digits only. */
export type Headings<Column extends string> = Record<Column, readonly string[]>;

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;
const DIALECT = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function plainHeading(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z0-9]/g, "");
}

function findColumns<Column extends string>(
  record: string[],
  headings: Headings<Column>,
): [Column, number][] | null {
  const present = record.map(plainHeading);
  const columns = (Object.keys(headings) as Column[]).map((column): [Column, number] => [
    column,
    headings[column].map((heading) => present.indexOf(heading)).find((at) => at >= 0) ?? -1,
  ]);
  return columns.every(([, at]) => at >= 0) ? columns : null;
}

function readWith<Column extends string>(
  delimiter: string,
  bytes: Buffer,
  headings: Headings<Column>,
): Sheet<Column> | null {
  const top = parse(bytes, { ...DIALECT, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true });
  const headerAt = top.findIndex((record) => findColumns(record, headings));
  const header = top[headerAt]?.map(plainHeading) ?? [];
  const columns = findColumns(header, headings);
  if (!columns) return null;

  const problems = columns
    .filter(([, at]) => header.lastIndexOf(header[at] ?? "") !== at)
    .map(([column]) => `row ${headerAt + 1}: two columns are called ${column}`);
  const rows = parse(bytes, { ...DIALECT, delimiter, from: headerAt + 2 }).flatMap((record, index) => {
    if (record.every((cell) => cell.trim() === "")) return [];
    const cells = Object.fromEntries(columns.map(([column, at]) => [column, record[at]?.trim() ?? ""]));
    return { row: headerAt + 2 + index, cells: cells as Record<Column, string> };
  });
  return { rows, problems };
}

/** Reads CSV as spreadsheets save it. The header row gives the delimiter; what stands above it is a title. */
export function readSheet<Column extends string>(text: string, headings: Headings<Column>): Sheet<Column> {
  const bytes = Buffer.from(text);
  try {
    for (const delimiter of DELIMITERS) {
      const sheet = readWith(delimiter, bytes, headings);
      if (sheet) return sheet;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows: [], problems: [`row ${Number(error.records) + 1}: ${error.message.split(":")[0]}`] };
  }
  const wanted = Object.keys(headings).join(", ");
  return { rows: [], problems: [`expected CSV with a header row that names the columns ${wanted}`] };
}
