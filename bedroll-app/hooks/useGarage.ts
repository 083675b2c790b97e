import type { Vehicle } from "@bedroll/contract";
import { useQuery } from "@tanstack/react-query";
import type { Freshness } from "../Components/StaleBanner";
import { useAccount } from "../Providers/contexts";
import { useFreshness } from "./useFreshness";

export function useGarage(): { vehicles?: Vehicle[]; freshness: Freshness } {
  const query = useQuery(useAccount().garage.query);
  return { vehicles: query.data, freshness: useFreshness(query) };
}

export function useVehicle(id: string | null): Vehicle | undefined {
  const { data } = useQuery({ ...useAccount().garage.query, refetchOnMount: false });
  return data?.find((vehicle) => vehicle.id === id);
}
