/** The keychain. A missing secret is null; one that can't be read rejects. A failed `set` may lose the old value. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  /** The value must not be empty. */
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}
