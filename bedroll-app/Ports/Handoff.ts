export type SettingsPage = "app" | "bluetooth" | "location";

/** Passes the owner to another part of the phone. Each call rejects if nothing there can take it. */
export interface Handoff {
  /** In the in-app browser. The caller has checked that the address is https. */
  browse(url: string): Promise<void>;
  call(phone: string): Promise<void>;
  directions(lat: number, lng: number): Promise<void>;
  email(to: string, subject: string, body: string): Promise<void>;
  settings(page: SettingsPage): Promise<void>;
  /** Writes a text file and opens the share sheet on it. */
  shareFile(name: string, text: string): Promise<void>;
  eraseSharedFiles(): Promise<void>;
}
