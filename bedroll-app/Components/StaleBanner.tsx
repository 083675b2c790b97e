import type { ReactNode } from "react";
import { formatMoment } from "../helper/format";
import { Banner } from "./Banner";
import { IconButton } from "./Button";
import { EmptyState } from "./EmptyState";

/** How far a screen's server data can be trusted. */
export interface Freshness {
  offline: boolean;
  failure?: string;
  updatedAt: number;
  retrying: boolean;
  retry(): void;
}

/** Stands above cached data that couldn't be refreshed. */
export function StaleBanner({
  freshness,
  offlineText,
}: {
  freshness: Freshness;
  offlineText?: string;
}): ReactNode {
  const { offline, failure, updatedAt, retrying, retry } = freshness;
  if (!offline && !failure) return null;
  return (
    <Banner
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={offline ? "Offline" : "Couldn't refresh"}
      text={(offline && offlineText) || `Updated ${formatMoment(updatedAt)}`}
      busy={retrying}
      trailing={<IconButton label="Try again" icon="refresh" onPress={retry} />}
    />
  );
}

/** Stands in for data that the phone doesn't have yet. Its children replace the spinner. */
export function NotLoaded({
  freshness,
  offlineText = "This isn't on your phone yet. Connect to the internet to load it.",
  children,
}: {
  freshness: Freshness;
  offlineText?: string;
  children?: ReactNode;
}): ReactNode {
  const { offline, failure, retrying, retry } = freshness;
  if (!offline && !failure) return children ?? <EmptyState busy title="Loading…" />;
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={offline ? "Offline" : "Couldn't load this"}
      text={offline ? offlineText : failure}
      action={{ label: "Try again", look: "secondary", busy: retrying, onPress: retry }}
    />
  );
}
