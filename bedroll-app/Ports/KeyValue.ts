/** Ordinary phone storage. It is synchronous, so cached data is there for the first render. */
export interface KeyValue {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}
