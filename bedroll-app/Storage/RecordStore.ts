import { shallow } from "zustand/shallow";
import type { StoreApi } from "zustand/vanilla";
import { persisted, type Shelf } from "./persisted";

/** Stored records by key. A key with no record reads as the blank one. */
export class RecordStore<T extends object> {
  readonly all: StoreApi<Record<string, T>>;

  constructor(
    shelf: Shelf,
    name: string,
    readonly blank: NoInfer<T>,
  ) {
    this.all = persisted(shelf, name, {});
  }

  get(key: string): T {
    return this.all.getState()[key] ?? this.blank;
  }

  update(key: string, fields: Partial<T>): void {
    const record = { ...this.get(key), ...fields };
    if (!shallow(record, this.get(key))) this.all.setState({ [key]: record });
  }

  remove(key: string): void {
    const { [key]: removed, ...others } = this.all.getState();
    if (removed) this.all.setState(others, true);
  }
}
