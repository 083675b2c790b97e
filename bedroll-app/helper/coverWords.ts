import { isMoving, type AlertType, type Status } from "../Cover/protocol";

const MOTION_WORDS = {
  opening: "Opening",
  closing: "Closing",
  paused: "Paused",
  obstacle: "Stopped",
  fault: "Motor fault",
};

export function stateWord({ motion, pos }: Pick<Status, "motion" | "pos">): string {
  if (motion !== "idle") return MOTION_WORDS[motion];
  if (pos === 0) return "Closed";
  return pos === 100 ? "Fully open" : "Partly open";
}

export function describeStatus(status: Status): string {
  const { motion, pos } = status;
  const saysItAll = isMoving(status) || (motion === "idle" && pos % 100 === 0);
  return saysItAll ? stateWord(status) : `${stateWord(status)} at ${pos}%`;
}

export function describeObstacle(pos: number): string {
  return `The cover stopped at ${pos}% open. Clear its path, then press Open or Close.`;
}

export const ALERT_WORDS: Record<AlertType, { title: string; advice: string }> = {
  water_blocked: {
    title: "Water blocked in the canister area",
    advice: "Clear leaves and grit from the canister's drain tubes so that it can empty.",
  },
  rail_service: {
    title: "Clean and lubricate the side rails",
    advice: "Wipe out both rails, then lubricate them as the owner's manual shows.",
  },
  motor_failure: {
    title: "Electric motor failure",
    advice: "Don't force the cover. Reconnect to check again, and call a dealer if it comes back.",
  },
};
