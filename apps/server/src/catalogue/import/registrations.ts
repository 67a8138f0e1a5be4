import type { Registration } from "@ebike/core/schemas/catalogue";
import { sql } from "drizzle-orm";
import type { Database } from "../../database/database";
import { registrations } from "../tables";
import { modelCellReader, readSerialCell, saleDateCellReader, type CellReader } from "./registrationCells";
import type { CatalogueSection, CheckedFile, ImportContext } from "./section";
import { readSheet, type Headings, type SheetRow } from "./sheet";

type Field = keyof Registration;

const HEADINGS: Headings<Field> = {
  serial: ["serial", "serialnumber", "serialno"],
  modelId: ["modelid", "model"],
  saleDate: ["saledate", "dateofsale", "soldon"],
};
const BATCH_ROWS = 10_000;
const QUOTED_LENGTH = 60;

function readRow(
  { row, cells }: SheetRow<Field>,
  readers: Record<Field, CellReader>,
  problems: string[],
): Registration | null {
  function read(field: Field): string | null {
    const cell = cells[field];
    const result = readers[field](cell);
    if (typeof result === "string") return result;
    problems.push(
      `row ${row}: ${field} ${cell ? `"${cell.slice(0, QUOTED_LENGTH)}" ${result.problem}` : "is empty"}`,
    );
    return null;
  }
  const [serial, modelId, saleDate] = [read("serial"), read("modelId"), read("saleDate")];
  return serial && modelId && saleDate ? { serial, modelId, saleDate } : null;
}

/** Three arrays make a far smaller statement than a list of rows does. */
async function saveBatch(tx: Database, batch: Registration[]): Promise<void> {
  const column = (field: Field): unknown => sql.param(batch.map((registration) => registration[field]));
  await tx
    .insert(registrations)
    .select(
      sql`select * from unnest(${column("serial")}::text[], ${column("modelId")}::text[], ${column("saleDate")}::date[])`,
    )
    .onConflictDoUpdate({
      target: registrations.serial,
      set: { modelId: sql`excluded.model_id`, saleDate: sql`excluded.sale_date` },
      setWhere: sql`${registrations} is distinct from excluded`,
    });
}

function checkRegistrations(text: string, context: ImportContext): CheckedFile {
  const { rows, problems } = readSheet(text, HEADINGS);
  const dates = rows.map(({ cells }) => cells.saleDate);
  const readers = {
    serial: readSerialCell,
    modelId: modelCellReader(context),
    saleDate: saleDateCellReader(dates, context),
  };

  const bySerial = new Map<string, Registration & { row: number }>();
  for (const line of rows) {
    const found = readRow(line, readers, problems);
    if (!found) continue;
    const earlier = bySerial.get(found.serial);
    if (!earlier) bySerial.set(found.serial, { row: line.row, ...found });
    else if (earlier.modelId !== found.modelId || earlier.saleDate !== found.saleDate) {
      problems.push(
        `row ${line.row}: serial "${found.serial}" is also on row ${earlier.row}, with other details`,
      );
    }
  }

  const all = [...bySerial.values()];
  return {
    problems,
    count: all.length,
    save: async (tx) => {
      for (let saved = 0; saved < all.length;) {
        const batch = all.slice(saved, saved + BATCH_ROWS);
        await saveBatch(tx, batch);
        saved += batch.length;
        context.remark(`Writing registrations: ${saved} of ${all.length}\n`);
      }
    },
  };
}

export const registrationsSection: CatalogueSection = {
  name: "registrations",
  description: "CSV with the columns serial, modelId and saleDate",
  check: checkRegistrations,
};
