import { onlineManager, type UseQueryResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { isOffline } from "../Api/client";
import type { Freshness } from "../Components/StaleBanner";

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

type Query = Pick<UseQueryResult, "error" | "dataUpdatedAt" | "isFetching"> & { refetch(): unknown };

export function useFreshness({ error, dataUpdatedAt, isFetching, refetch }: Query): Freshness {
  const offline = !useOnline() || isOffline(error);
  return {
    offline,
    failure: error?.message,
    updatedAt: dataUpdatedAt,
    retrying: isFetching,
    retry: () => void refetch(),
  };
}
