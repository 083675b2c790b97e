import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";
import { AppState } from "react-native";
import type { Biometrics } from "../Ports/Biometrics";

/** A prompt raised before the app is active can fail. */
function whenActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

export const biometrics: Biometrics = {
  available: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  async confirm(promptMessage) {
    await whenActive();
    // The lock is there for people who know the phone's passcode.
    const options = { promptMessage, cancelLabel: "Cancel", fallbackLabel: "", disableDeviceFallback: true };
    return authenticateAsync(options).then(
      ({ success }) => success,
      () => false,
    );
  },
};
