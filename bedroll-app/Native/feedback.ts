import { AccessibilityInfo } from "react-native";
import Haptics from "react-native-haptic-feedback";
import type { Feedback } from "../Ports/Feedback";

const THREE_LONG_BUZZES = [0, 500, 1000].map((time) => ({
  time,
  type: "continuous" as const,
  duration: 350,
  intensity: 1,
  sharpness: 0.7,
}));

export const feedback: Feedback = {
  tap: () => Haptics.trigger("impactMedium"),
  warn() {
    Haptics.triggerPattern(THREE_LONG_BUZZES, {
      ignoreAndroidSystemSettings: true,
      enableVibrateFallback: true,
    });
  },
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
};
