import type { Vehicle } from "@bedroll/contract";
import { DOUBLE_CLICK_FIRMWARE, supportsDoubleClick } from "../Cover/features/Security";
import type { DeviceInfo } from "../Cover/protocol";
import { useCoverRecord } from "./useCoverRecord";

/** As this phone last read it or, before it has, as the server has it. */
export function useDeviceInfo(vehicle: Vehicle): DeviceInfo {
  const { info } = useCoverRecord((stores) => stores.readings, vehicle.id);
  return info ?? { ...vehicle, name: `Bedroll ${vehicle.serial}` };
}

/** Why this cover can't have double-click, if it can't. */
export function useDoubleClickBar(vehicle: Vehicle): string | undefined {
  const { firmware } = useDeviceInfo(vehicle);
  if (supportsDoubleClick(firmware)) return undefined;
  return `Needs firmware ${DOUBLE_CLICK_FIRMWARE} or later. This cover has ${firmware}.`;
}
