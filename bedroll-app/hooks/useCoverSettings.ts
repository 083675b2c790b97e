import { useStore } from "zustand";
import { isSwitch, type Settings } from "../Cover/protocol";
import { useAccount } from "../Providers/contexts";
import { useCover } from "./useCover";
import { useCoverRecord } from "./useCoverRecord";
import { useToast } from "./useToast";

interface Binding<Value> {
  /** Undefined until the cover has been read once. */
  value: Value | undefined;
  disabled: boolean;
  onChange(value: Value): void;
}

/** Gives the props that tie any row to one of the cover's settings. */
export function useCoverSettings(
  vehicleId: string,
): <K extends keyof Settings>(key: K) => Binding<Settings[K]> {
  const { settings } = useAccount().covers;
  const toast = useToast();
  const drafts = useStore(settings.drafts);
  const { config } = useCoverRecord((stores) => stores.readings, vehicleId);
  const { isLive, red, white, alarm } = useCover(vehicleId);
  const confirmed: Partial<Settings> = { ...config, red, white, alarm };

  return (key) => ({
    value: drafts[key] ?? confirmed[key],
    disabled: !isLive || !(config || isSwitch(key)),
    onChange: (value) => void settings.change(vehicleId, key, value).catch(toast.failed),
  });
}
