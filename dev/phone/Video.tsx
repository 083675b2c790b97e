import type { VideoProps } from "@bedroll/app/Ports/Views";
import { useEffect, type ReactNode } from "react";
import { system } from "./system";

export function Video({ youtubeId, width, height, onFailure }: VideoProps): ReactNode {
  useEffect(() => {
    if (system.getState().videoFails) onFailure();
  }, [onFailure]);
  return (
    <div
      style={{ width, height, display: "grid", placeContent: "center", background: "#000", color: "#fff" }}
    >
      ▶ YouTube video {youtubeId}
    </div>
  );
}
