import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { FactCard } from "../../Components/FactCard";
import { MenuRow } from "../../Components/MenuRow";
import { PageFrame } from "../../Components/PageFrame";
import { Section } from "../../Components/Section";
import { SwitchRow } from "../../Components/SwitchRow";
import { TabTitle } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useAction } from "../../hooks/useAction";
import { useNoticePermission } from "../../hooks/useSystemAnswer";
import { useAccount, usePorts } from "../../Providers/contexts";
import { ConfirmedRow } from "../ConfirmedRow";
import { BiometricRow } from "../Lock/BiometricRow";
import { NoticesOffBanner } from "../NoticesOffBanner";
import type { Navigation } from "../routeParams";
import { OfflineNote } from "./OfflineNote";

export function Account(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const account = useAccount();
  const { version } = usePorts().build;
  const { hasPin } = useStore(account.lock.settings);

  return (
    <PageFrame header={<TabTitle title="Account" />}>
      <OfflineNote />
      <Section>
        <FactCard facts={{ "Signed in as": account.user.email }} />
        <MenuRow
          label="Change password"
          icon="key-outline"
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <PushRow />
      </Section>
      <Section title="App lock">
        <MenuRow
          label="App PIN"
          icon="keypad-outline"
          note={hasPin ? "On" : "Off"}
          onPress={() => navigation.navigate("AppPin")}
        />
        <BiometricRow />
      </Section>
      <Section>
        <ConfirmedRow
          label="Sign out"
          icon="log-out-outline"
          title="Sign out?"
          text="Reminders stop, and you'll need the internet to sign in and work your covers again."
          onConfirm={async () => account.signOut()}
        />
        <MenuRow
          label="Delete account"
          icon="trash-outline"
          destructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Section>
      <Words kind="caption" tone="muted" centered>
        Bedroll {version}
      </Words>
    </PageFrame>
  );
}

function PushRow(): ReactNode {
  const account = useAccount();
  const { pushEnabled } = useStore(account.preferences);
  const { permission, recheck } = useNoticePermission();
  const push = useAction((on: boolean) => account.setPush(on).finally(recheck));
  return (
    <>
      <SwitchRow
        label="Push notifications"
        icon="notifications-outline"
        note="For news. Reminders work either way."
        value={push.input ?? pushEnabled}
        onChange={push.run}
      />
      {!push.busy && permission === "denied" && (
        <NoticesOffBanner text="Notifications are off for Bedroll on this phone." />
      )}
    </>
  );
}
