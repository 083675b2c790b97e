import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { Account } from "../../Account/Account";
import { OverlayHost } from "../../Components/Overlays";
import { AccountContext } from "../../Providers/contexts";
import { Locked } from "../Lock/Locked";
import { LockSetup } from "../Lock/LockSetup";
import { Unlocked } from "./Unlocked";

/** Puts the app lock, and its first-time set-up, in front of the signed-in routes. */
export function SignedIn({ account, children }: { account: Account; children: ReactNode }): ReactNode {
  const { locked } = useStore(account.lock.state);
  const offerSetup = useStore(account.lock.settings, (settings) => settings.offerSetup);
  // Once opened, the pages stay mounted out of sight, so that locking loses no place or typed text.
  const [opened, setOpened] = useState(!locked);
  if (!locked && !opened) setOpened(true);

  const setup = (
    <OverlayHost>
      <LockSetup />
    </OverlayHost>
  );
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries}>
        {opened && (
          <View style={locked ? styles.hidden : styles.shown}>
            {offerSetup ? setup : <Unlocked locked={locked}>{children}</Unlocked>}
          </View>
        )}
        {locked && <Locked />}
      </QueryClientProvider>
    </AccountContext>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: "none" } });
