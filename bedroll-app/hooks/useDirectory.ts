import { dealerMatches, type ContentLink, type Dealer } from "@bedroll/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Freshness } from "../Components/StaleBanner";
import { useAccount } from "../Providers/contexts";
import { useFreshness } from "./useFreshness";
import { useSettled } from "./useSettled";

export function useLinks(): { links?: ContentLink[]; freshness: Freshness } {
  const { api } = useAccount();
  const query = useQuery({ queryKey: ["links"], queryFn: () => api.get<ContentLink[]>("/content-links") });
  return { links: query.data, freshness: useFreshness(query) };
}

/** Searches the server or, failing that, the dealers kept on the phone. */
export function useDealers(typed: string): { dealers?: Dealer[]; freshness: Freshness } {
  const { api } = useAccount();
  const q = useSettled(typed);
  const kept = useQuery({ queryKey: ["dealers"], queryFn: () => api.get<Dealer[]>("/dealers") });
  const found = useQuery({
    queryKey: ["dealer-search", q],
    queryFn: () => api.get<Dealer[]>("/dealers", { q }),
    enabled: q !== "",
    placeholderData: keepPreviousData,
  });

  const freshness = { ...useFreshness(q ? found : kept), updatedAt: kept.dataUpdatedAt };
  if (q && found.isError)
    return { dealers: kept.data?.filter((dealer) => dealerMatches(dealer, q)), freshness };
  return { dealers: (q && found.data) || kept.data, freshness };
}
