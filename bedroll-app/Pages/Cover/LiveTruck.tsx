import type { ReactNode } from "react";
import { TruckBed } from "../../Components/TruckBed/TruckBed";
import { useCover, useGlidingPosition } from "../../hooks/useCover";

export function LiveTruck({ vehicleId }: { vehicleId: string }): ReactNode {
  const { isLive, red, white, motion, restingAt } = useCover(vehicleId);
  return (
    <TruckBed
      position={useGlidingPosition(vehicleId)}
      red={isLive && red}
      white={isLive && white}
      obstacleAt={motion === "obstacle" ? restingAt : undefined}
    />
  );
}
