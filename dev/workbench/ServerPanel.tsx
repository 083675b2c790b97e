import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { emitFakePush, runBackgroundJob } from "../phone/push";
import { apiUrl, system } from "../phone/system";
import type { Mail } from "../server/inbox";
import { Check, Lines, Panel } from "./controls";

const INBOX_CHECK_MS = 1500;

async function publishArticle(): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/publish`, { method: "POST" });
  emitFakePush(await response.json());
}

function switchPush(usesReleasePush: boolean): void {
  system.setState({ usesReleasePush });
  location.reload();
}

export function ServerPanel(): ReactNode {
  const usesReleasePush = useStore(system, (state) => state.usesReleasePush);
  const [inbox, setInbox] = useState<Mail[]>([]);
  useEffect(() => {
    const check = async (): Promise<void> => setInbox(await (await fetch(`${apiUrl}/dev/inbox`)).json());
    const timer = setInterval(() => check().catch(() => {}), INBOX_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Panel title="Server">
      <button onClick={publishArticle}>Publish an article</button>
      <Check label="Use the release push service" on={usesReleasePush} onChange={switchPush} />
      {usesReleasePush && <button onClick={runBackgroundJob}>Run the background job</button>}
      <Lines label="Inbox" lines={inbox.map(({ to, subject, text }) => `To ${to}: ${subject}\n${text}`)} />
    </Panel>
  );
}
