import type { ReactNode } from "react";
import { View } from "react-native";
import { Words } from "../../../Components/Words";
import { isMoving } from "../../../Cover/protocol";
import { stateWord } from "../../../helper/coverWords";
import { formatAge } from "../../../helper/format";
import { useCover, type CoverView } from "../../../hooks/useCover";
import { useNow } from "../../../hooks/useNow";
import { PositionBar } from "../PositionBar";

/** Several times a full travel. */
const SURELY_STOPPED_MS = 60_000;

export function Readout({ vehicleId }: { vehicleId: string }): ReactNode {
  const cover = useCover(vehicleId);
  const { isLive, motion, restingAt: pos = 0 } = cover;
  return (
    <View>
      {!isLive && <LastSeen {...cover} />}
      <PositionBar vehicleId={vehicleId} size="title">
        <Words kind="title" tone={isLive ? "text" : "muted"} numberOfLines={1}>
          {motion ? stateWord({ motion, pos }) : "Unknown"}
        </Words>
      </PositionBar>
    </View>
  );
}

function LastSeen({ motion, seenAt }: CoverView): ReactNode {
  const now = useNow(10_000);
  const mayBeMoving = isMoving({ motion }) && now - seenAt < SURELY_STOPPED_MS;
  return (
    <>
      {mayBeMoving && (
        <Words role="alert" kind="label" tone="accent" tight>
          Cover may still be moving
        </Words>
      )}
      <Words kind="caption" tone="muted" tight>
        {motion ? `Last seen ${formatAge(seenAt, now)}` : "Not seen from this phone yet"}
      </Words>
    </>
  );
}
