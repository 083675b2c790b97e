import type { ReactNode } from "react";
import { useStore } from "zustand";
import { tapNotice } from "../phone/notifier";
import { system } from "../phone/system";
import { Check, Lines, Panel } from "./controls";

export function NoticePanel(): ReactNode {
  const { noticePermission, shown, scheduled } = useStore(system);
  return (
    <Panel title="Notifications">
      <Check
        label="Notifications denied"
        on={noticePermission === "denied"}
        onChange={(on) => system.setState({ noticePermission: on ? "denied" : "granted" })}
      />
      {shown.map((notice) => (
        <p key={notice.id}>
          <button onClick={() => tapNotice(notice, false)}>
            <b>{notice.title}</b> {notice.body}
          </button>{" "}
          <button onClick={() => tapNotice(notice, true)}>Tap from a cold start</button>
        </p>
      ))}
      <Lines
        label="Scheduled"
        lines={scheduled.map(({ at, title }) => `${new Date(at).toLocaleTimeString()} ${title}`)}
      />
    </Panel>
  );
}
