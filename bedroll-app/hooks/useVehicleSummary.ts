import type { Vehicle } from "@bedroll/contract";
import { stateWord } from "../helper/coverWords";
import { formatAge } from "../helper/format";
import { useCover, useLink } from "./useCover";
import { useCoverRecord } from "./useCoverRecord";
import { useNow } from "./useNow";

/** A vehicle's last connection state, in one line for the garage. */
export function useVehicleSummary({ id, lastSeenAt }: Vehicle): string {
  const link = useLink(id);
  const { motion, restingAt: pos = 0, seenAt } = useCover(id);
  const { bluetoothOff } = useCoverRecord((stores) => stores.links, id);
  const now = useNow(30_000);

  if (link === "connecting") return "Connecting…";
  if (bluetoothOff) return "Bluetooth off";
  if (!motion)
    return lastSeenAt ? `Last seen ${formatAge(Date.parse(lastSeenAt), now)}` : "Not connected yet";
  const state = stateWord({ motion, pos });
  return link === "live"
    ? `Connected · ${state}`
    : `Last seen ${state.toLowerCase()}, ${formatAge(seenAt, now)}`;
}
