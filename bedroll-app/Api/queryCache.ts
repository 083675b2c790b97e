import { QueryCache, QueryClient } from "@tanstack/react-query";
import { persisted, type Shelf } from "../Storage/persisted";

/** The queries that must open without signal. Each is stored by itself, so a rename doesn't rewrite the news. */
const KEPT_ON_PHONE = ["garage", "news", "links", "dealers"];

export function openQueryCache(shelf: Shelf): QueryClient {
  const queryCache = new QueryCache();
  const queries = new QueryClient({
    queryCache,
    // Only trying tells whether the server can be reached, and a failure should show at once.
    defaultOptions: { queries: { networkMode: "always", refetchOnReconnect: true, retry: false } },
  });

  for (const name of KEPT_ON_PHONE) {
    const saved = persisted<{ data?: unknown }>(shelf, `cache.${name}`, {});
    const fetched = persisted(shelf, `cache.${name}.fetched`, { at: 0 });
    queries.setQueryDefaults([name], { gcTime: Infinity });
    queries.setQueryData([name], saved.getState().data, { updatedAt: fetched.getState().at });

    queryCache.subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "success" || event.query.queryKey[0] !== name)
        return;
      const { data, dataUpdatedAt } = event.query.state;
      if (data !== saved.getState().data) saved.setState({ data });
      fetched.setState({ at: dataUpdatedAt });
    });
  }
  return queries;
}
