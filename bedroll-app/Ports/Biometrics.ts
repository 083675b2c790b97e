export interface Biometrics {
  /** The phone has a sensor with a face or finger enrolled. */
  available(): Promise<boolean>;
  /** False for every kind of failure. */
  confirm(reason: string): Promise<boolean>;
}
