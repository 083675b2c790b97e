import { AppState } from "react-native";
import type { Presence } from "../Ports/Presence";

const onScreen = (): boolean => AppState.currentState !== "background";

export const presence: Presence = {
  onScreen,
  onChange(listener) {
    let was = onScreen();
    const subscription = AppState.addEventListener("change", () => {
      if (was !== onScreen()) listener((was = onScreen()));
    });
    return () => subscription.remove();
  },
};
