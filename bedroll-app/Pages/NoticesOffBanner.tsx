import type { ReactNode } from "react";
import { Banner } from "../Components/Banner";
import { useHandoff } from "../hooks/useHandoff";
import { useNoticePermission } from "../hooks/useSystemAnswer";

/** Stands beside a setting that needs notifications, for as long as the phone won't show them. */
export function NoticesOffBanner({ text }: { text: string }): ReactNode {
  const { permission, ask } = useNoticePermission();
  const handOff = useHandoff();
  if (!permission || permission === "granted") return null;
  const action =
    permission === "unasked"
      ? { label: "Allow notifications", onPress: ask }
      : { label: "Open settings", onPress: () => handOff((handoff) => handoff.settings("app")) };
  return <Banner icon="notifications-off-outline" text={text} action={action} />;
}
