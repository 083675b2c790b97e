export * from "./account";
export * from "./content";
export * from "./text";
export * from "./vehicle";

/** The body of every refusal. */
export interface ErrorBody {
  error: { code: string; message: string };
}
