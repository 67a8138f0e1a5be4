import { z } from "zod";

export interface JsonList<Row> {
  rows: Row[];
  /** Of every entry, the faulty ones too. */
  ids: string[];
  problems: string[];
}

const MAX_ENTRIES = 10_000;
const identifiedSchema = z.object({ id: z.string().trim() });

function lineAt(text: string, position: number): number {
  return text.slice(0, position).split("\n").length;
}

/** JSON.parse gives either a position, or a stray token with up to ten characters on each side. */
function withLine({ message }: SyntaxError, text: string): string {
  const [, cause, cut, excerpt] = /^(Unexpected token '.'), (\.{3})?"(.*)"/s.exec(message) ?? [];
  if (cause === undefined || excerpt === undefined)
    return message.replace(/at position (\d+).*/, (_, at) => `on line ${lineAt(text, Number(at))}`);
  return `${cause} near line ${lineAt(text, text.indexOf(excerpt) + (cut ? 10 : 0))}: ${excerpt}`;
}

/** The entries, or why there are none. */
function parseList(text: string): unknown[] | string {
  const undecoded = text.indexOf("\ufffd");
  if (undecoded >= 0)
    return `line ${lineAt(text, undecoded)}: a character is unreadable. Save the file as UTF-8.`;
  try {
    const list: unknown = JSON.parse(text);
    if (!Array.isArray(list)) return "expected a JSON list, as in [{...}, {...}]";
    return list.length > MAX_ENTRIES ? `over ${MAX_ENTRIES} entries. Split the file.` : (list as unknown[]);
  } catch (error) {
    return `not valid JSON: ${withLine(error as SyntaxError, text)}`;
  }
}

/** Reads a JSON list of records that each have an `id`. */
export function readJsonList<Row>(text: string, schema: z.ZodType<Row>): JsonList<Row> {
  const entries = parseList(text);
  if (typeof entries === "string") return { rows: [], ids: [], problems: [entries] };

  const rows: Row[] = [];
  const problems: string[] = [];
  const numbers = new Map<string, number>();
  entries.forEach((entry, index) => {
    const id = identifiedSchema.safeParse(entry).data?.id;
    const place = `entry ${index + 1}${id ? ` (${id})` : ""}`;
    if (id && numbers.has(id)) problems.push(`${place}: entry ${numbers.get(id)} has the same id`);
    else if (id) numbers.set(id, index + 1);

    const result = schema.safeParse(entry);
    if (result.success) rows.push(result.data);
    for (const { path, message } of result.error?.issues ?? []) {
      problems.push([place, z.core.toDotPath(path), message].filter(Boolean).join(": "));
    }
  });
  return { rows, ids: [...numbers.keys()], problems };
}
