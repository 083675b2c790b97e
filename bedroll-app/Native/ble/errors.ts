import { BleATTErrorCode, BleErrorCode, type BleError } from "react-native-ble-plx";
import { LinkError, type LinkProblem } from "../../Ports/CoverLink";

const PROBLEMS: Partial<Record<BleErrorCode, LinkProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.BluetoothUnauthorized]: "denied",
  [BleErrorCode.BluetoothPoweredOff]: "radioOff",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
  // These two pass by themselves, so they are redialled.
  [BleErrorCode.BluetoothInUnknownState]: "unreachable",
  [BleErrorCode.BluetoothResetting]: "unreachable",
  // Android reports a connect that timed out as cancelled.
  [BleErrorCode.OperationCancelled]: "unreachable",
  [BleErrorCode.OperationTimedOut]: "unreachable",
  [BleErrorCode.DeviceConnectionFailed]: "unreachable",
  [BleErrorCode.DeviceDisconnected]: "unreachable",
  [BleErrorCode.DeviceNotConnected]: "unreachable",
  [BleErrorCode.InvalidIdentifiers]: "unknownId",
  [BleErrorCode.DeviceNotFound]: "unknownId",
  [BleErrorCode.ServiceNotFound]: "unknownId",
  [BleErrorCode.CharacteristicNotFound]: "unknownId",
};

const ANDROID_AUTH_FAILED = 137;
const IOS_PAIRING_REMOVED = 14;

/** Keeps only the codes: the library's messages can quote the cover's address, or a frame with the PIN. */
export function toLinkError(error: unknown): LinkError {
  if (error instanceof LinkError) return error;
  const { errorCode, attErrorCode, androidErrorCode, iosErrorCode } = error as BleError;
  const isPairing =
    attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    attErrorCode === BleATTErrorCode.InsufficientEncryption ||
    Number(androidErrorCode) === ANDROID_AUTH_FAILED ||
    Number(iosErrorCode) === IOS_PAIRING_REMOVED;
  const codes = [errorCode, attErrorCode, androidErrorCode ?? iosErrorCode]
    .map((code) => code ?? "-")
    .join(" ");
  return new LinkError(isPairing ? "pairingFailed" : (PROBLEMS[errorCode] ?? "failed"), codes);
}
