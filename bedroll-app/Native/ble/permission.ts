import { hasPlatformFeatureAsync, isDevice } from "expo-device";
import { PermissionsAndroid, Platform } from "react-native";
import { LinkError } from "../../Ports/CoverLink";

const ANDROID_12 = 31;

/** What must hold before the library is touched. iOS asks for its own permission when the manager is made. */
export async function checkPermission(ask: boolean): Promise<void> {
  if (Platform.OS !== "android") {
    if (!isDevice) throw new LinkError("unsupported");
    return;
  }
  if (!(await hasPlatformFeatureAsync("android.hardware.bluetooth_le"))) throw new LinkError("unsupported");

  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed =
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const isGranted = async (): Promise<boolean> =>
    (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);

  if (await isGranted()) return;
  if (ask) await PermissionsAndroid.requestMultiple(needed);
  if (!ask || !(await isGranted())) throw new LinkError("denied");
}
