import { createMMKV } from "react-native-mmkv";
import type { KeyValue } from "../Ports/KeyValue";

const mmkv = createMMKV({ id: "bedroll" });

export const keyValue: KeyValue = {
  get: (key) => mmkv.getString(key) ?? null,
  set: (key, value) => mmkv.set(key, value),
  remove: (key) => void mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
};
