import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { LinkState } from "../Cover/link/linkState";
import { isMoving, type Motion, type Switches } from "../Cover/protocol";
import type { LiveState } from "../Cover/Remote";
import { useAccount } from "../Providers/contexts";
import { useCoverRecord } from "./useCoverRecord";

/** The gap between two status frames of a moving cover. */
const FRAME_MS = 100;

/** Part of a vehicle's live state. It renders only when that part changes. */
export function useLive<T>(vehicleId: string, select: (live: LiveState) => T): T {
  const { live } = useAccount().covers.remote;
  return useStore(
    live,
    useShallow((state) => select(state.vehicleId === vehicleId ? state : live.getInitialState())),
  );
}

export const useLink = (vehicleId: string): LinkState => useLive(vehicleId, ({ link }) => link);

export interface CoverView extends Switches {
  isLive: boolean;
  /** Undefined if this phone has never heard from the cover. */
  motion?: Motion;
  /** Undefined while it moves, so that position frames render nothing through this hook. */
  restingAt?: number;
  seenAt: number;
}

/** What the cover reports or, without a link, what it last reported. */
export function useCover(vehicleId: string): CoverView {
  const lastSeen = useCoverRecord((stores) => stores.lastSeen, vehicleId);
  return useLive(vehicleId, ({ status: live }) => {
    const { motion, pos, red = false, white = false, alarm = false } = live ?? lastSeen.status ?? {};
    const restingAt = isMoving(live) ? undefined : pos;
    return { isLive: live !== null, motion, restingAt, red, white, alarm, seenAt: live ? 0 : lastSeen.at };
  });
}

/** Renders on every position frame, so keep whatever uses it tiny. */
export function usePercent(vehicleId: string): number | undefined {
  const { lastSeen } = useAccount().covers.stores;
  const resting = useStore(lastSeen.all, (all) => all[vehicleId]?.status?.pos);
  return useLive(vehicleId, ({ status }) => status?.pos) ?? resting;
}

/** The position for drawing. It glides to each reported value and never past it, with no render. */
export function useGlidingPosition(vehicleId: string): SharedValue<number> {
  const { remote, stores } = useAccount().covers;
  const live = remote.live.getState();
  const known = (live.vehicleId === vehicleId && live.status) || stores.lastSeen.get(vehicleId).status;
  const position = useSharedValue(known?.pos ?? 0);

  useEffect(() => {
    const follow = ({ vehicleId: linked, status }: LiveState): void => {
      if (linked !== vehicleId || !status) return;
      // With reduced motion on, Reanimated steps straight to the value.
      position.set(withTiming(status.pos, { duration: FRAME_MS, easing: Easing.linear }));
    };
    follow(remote.live.getState());
    return remote.live.subscribe(follow);
  }, [remote, vehicleId, position]);
  return position;
}
