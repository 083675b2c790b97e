import type { Vehicle } from "@bedroll/contract";
import type { Ports } from "../Ports";
import type { LinkParts } from "./link/dial";
import type { LinkPorts } from "./link/Session";
import type { Remote } from "./Remote";

export type CoverPorts = LinkPorts & Pick<Ports, "feedback" | "handoff" | "notifier">;

/** What each of the cover's features is built from. */
export interface CoverParts extends LinkParts {
  ports: CoverPorts;
  remote: Remote;
  /** The garage, by vehicle id. */
  vehicles: ReadonlyMap<string, Vehicle>;
}
