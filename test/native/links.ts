import { createCoverLink } from "@bedroll/app/Native/ble/coverLink";
import { NativeModules } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { Rig } from "../cover/Rig";

export const native = NativeModules.BlePlx;

// An app left running would redial the next test's cover.
let launched;
afterEach(() => launched?.app.dispose());

/** The real adapter and the library's own JavaScript, over the fake of its native module. */
export async function linkOverNativeFake(covers, time) {
  await BleManager.sharedInstance?.destroy();
  native.reset(covers, time.world);
  return createCoverLink(time.phone);
}

/** The whole cover layer on that adapter, launched on a phone that already knows the truck. */
export async function launchOverNativeFake(mtu) {
  const rig = (launched = await Rig.live());
  rig.app.dispose();
  rig.phone.ports.coverLink = await linkOverNativeFake(rig.trucks, rig.time);
  native.mtu = mtu;
  rig.app.stores.links.update("ranch", { bleId: native.idOf(rig.cover) });
  await rig.time.until(rig.phone.ports.coverLink.ready(true));

  rig.launch();
  const whenLive = new Promise((resolve) =>
    rig.remote.events.on("report", () => resolve([...native.operations])),
  );
  return { rig, operations: await rig.time.until(whenLive) };
}
