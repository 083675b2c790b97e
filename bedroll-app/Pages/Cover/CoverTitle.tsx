import type { ReactNode } from "react";
import { LinkGlyph } from "../../Components/LinkGlyph";
import { TitleBar } from "../../Components/TitleBar";
import { useLink } from "../../hooks/useCover";

export function CoverTitle({ title, vehicleId }: { title: string; vehicleId: string }): ReactNode {
  return (
    <TitleBar title={title}>
      <LinkGlyph live={useLink(vehicleId) === "live"} />
    </TitleBar>
  );
}
