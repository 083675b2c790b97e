export interface Crypto {
  /** A random UUID from the system's secure source. */
  randomId(): string;
  /** In hexadecimal. */
  sha256(text: string): Promise<string>;
}
