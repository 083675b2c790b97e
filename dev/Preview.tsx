import { Root } from "@bedroll/app/Root";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { covers, radio } from "./phone/covers";
import { ports } from "./phone/ports";
import { system } from "./phone/system";
import "./preview.css";
import { Workbench } from "./workbench/Workbench";

// For browser tests, benchmarks and the console.
Object.assign(globalThis, { bedroll: { covers, radio, system, ports } });

export function Preview(): ReactNode {
  return (
    <main className="preview">
      <section aria-label="Phone" className="phone">
        <Root ports={ports} />
        <HomeScreen />
      </section>
      <Workbench />
    </main>
  );
}

function HomeScreen(): ReactNode {
  if (!useStore(system, ({ inBackground }) => inBackground)) return null;
  return (
    <div className="home-screen">
      <p>Bedroll is in the background.</p>
      <button onClick={() => system.setState({ inBackground: false })}>Return to the app</button>
    </div>
  );
}
