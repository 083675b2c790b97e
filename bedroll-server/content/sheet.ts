import type Joi from "joi";
import Papa from "papaparse";
import { plainName } from "./fields";

const ROWS_MAX = 50_000;
const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_WITHIN_ROWS = 50;

export interface Sheet<Row> {
  /** For each field, the other headings that people give it. */
  columns: Record<keyof Row, string[]>;
  schema: Joi.ObjectSchema<Row>;
}

/** Reads a spreadsheet's CSV export. Row numbers in errors are the spreadsheet's own. */
export function parseSheet<Row>(text: string, { columns, schema }: Sheet<Row>): Row[] {
  const header = findHeader(text, columns);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter, newline: "\n" });
  const broken = errors.find(({ row = 0 }) => row > header.row);
  if (broken)
    throw new Error(`row ${(broken.row ?? 0) + 1}: a quotation mark is out of place or never closed`);

  const filled = data
    .map((cells, index) => ({ cells, number: index + 1 }))
    .filter(({ cells }, index) => index > header.row && cells.some((cell) => cell.trim()));
  if (filled.length === 0) throw new Error("it has no rows under the header");
  if (filled.length > ROWS_MAX) throw new Error(`it has ${filled.length} rows, and the limit is ${ROWS_MAX}`);

  return filled.map(({ cells, number }) => {
    if (cells.slice(header.fields.length).some((cell) => cell.trim())) {
      throw new Error(
        `row ${number}: it has more cells than the header. Quote any value with "${header.delimiter}" in it.`,
      );
    }
    const entries = header.fields.flatMap((field, at) => (field ? [[field, cells[at] ?? ""]] : []));
    const result = schema.validate(Object.fromEntries(entries));
    if (result.error) throw new Error(`row ${number}: ${result.error.message}`);
    return result.value;
  });
}

interface Header {
  delimiter: string;
  row: number;
  /** By position; undefined for a column that is not ours. */
  fields: (string | undefined)[];
}

/** The separator is whichever one yields the header, since a title above it misleads any guess. */
function findHeader(text: string, columns: Record<string, string[]>): Header {
  const wanted = Object.keys(columns);
  const fieldOf = (cell: string): string | undefined =>
    wanted.find((field) => [field, ...(columns[field] ?? [])].includes(plainName(cell)));

  let fewestMissing = wanted;
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: HEADER_WITHIN_ROWS });
    for (const [row, cells] of data.entries()) {
      const fields = cells.map(fieldOf);
      const missing = wanted.filter((field) => !fields.includes(field));
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;
      const twice = wanted.find((field) => fields.indexOf(field) !== fields.lastIndexOf(field));
      if (twice) throw new Error(`row ${row + 1}: two columns could be "${twice}"`);
      return { delimiter, row, fields };
    }
  }
  if (!text.trim()) throw new Error("it is empty");
  throw new Error(`the header lacks ${fewestMissing.join(", ")}. It needs the columns ${wanted.join(", ")}.`);
}
