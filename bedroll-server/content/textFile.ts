import { readFile, stat } from "node:fs/promises";

const MAX_MB = 32;
const utf8 = new TextDecoder("utf-8", { fatal: true });

/** Parses a staff member's file, and puts its name before any complaint. */
export async function parseFile<T>(path: string, parse: (text: string) => T): Promise<T> {
  try {
    if ((await stat(path)).size > MAX_MB * 1e6) throw new Error(`it is larger than ${MAX_MB} MB`);
    return parse(utf8.decode(await readFile(path)).replace(/\r\n?/g, "\n"));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const causes: Record<string, string> = {
      ENOENT: "no such file",
      EISDIR: "it is a folder",
      ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8. Save it again as "CSV UTF-8", or as UTF-8 text.',
    };
    throw new Error(`${path}: ${causes[code ?? ""] ?? message}`, { cause: error });
  }
}
