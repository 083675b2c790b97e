import type { ReactNode } from "react";
import { BackHandler } from "react-native";
import { Brand } from "../../Components/Brand";
import { Button } from "../../Components/Button";
import { PageFrame } from "../../Components/PageFrame";
import { useBackButton } from "../../helper/useBackButton";
import { useAccount } from "../../Providers/contexts";
import { ProveOwner } from "./ProveOwner";

export function Locked(): ReactNode {
  const account = useAccount();
  // Back would otherwise work the hidden pages.
  useBackButton(BackHandler.exitApp);
  return (
    <PageFrame layout="centered">
      <Brand title="Locked" text="Unlock Bedroll to work your covers" />
      <ProveOwner label="Unlock" onProved={() => account.lock.unlock()} />
      <Button label="Sign out" look="quiet" onPress={() => account.signOut()} />
    </PageFrame>
  );
}
