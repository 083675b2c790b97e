import type { ReactNode } from "react";
import { Pressable, Text } from "react-native";
import { radio } from "../phone/covers";
import { CoverPanel } from "./CoverPanel";
import { NoticePanel } from "./NoticePanel";
import { ServerPanel } from "./ServerPanel";
import { SystemPanel } from "./SystemPanel";

const isBenchmark = new URLSearchParams(location.search).has("bench");

export function Workbench(): ReactNode {
  // The benchmarks need a baseline to press, and no panel rendering beside the app.
  if (isBenchmark) {
    return (
      <Pressable role="button" onPress={() => radio.writeMs()}>
        <Text>Bare press</Text>
      </Pressable>
    );
  }
  return (
    <aside aria-label="Workbench" className="workbench">
      <div>
        <CoverPanel />
        <ServerPanel />
      </div>
      <div>
        <NoticePanel />
        <SystemPanel />
      </div>
    </aside>
  );
}
