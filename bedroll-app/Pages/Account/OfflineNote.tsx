import type { ReactNode } from "react";
import { Banner } from "../../Components/Banner";
import { useOnline } from "../../hooks/useFreshness";

export function OfflineNote(): ReactNode {
  return (
    !useOnline() && (
      <Banner icon="cloud-offline-outline" title="Offline" text="Account changes need the internet." />
    )
  );
}
