import { describeObstacle, describeStatus } from "../../helper/coverWords";
import type { CoverParts } from "../parts";

export const obstacleNoticeId = (vehicleId: string): string => `obstacle:${vehicleId}`;

/** Speaks starts and stops, and raises the alarm once for each new obstacle. */
export function announceMotion({ remote, vehicles, ports }: CoverParts): void {
  const { feedback, notifier, presence, crashReports } = ports;

  remote.events.on("report", ({ vehicleId, status, before, newObstacle }) => {
    const id = obstacleNoticeId(vehicleId);
    if (newObstacle) {
      const body = describeObstacle(status.pos);
      feedback.warn();
      if (presence.onScreen()) return feedback.announce(`Obstacle. ${body}`);
      const title = `${vehicles.get(vehicleId)?.name}: obstacle`;
      notifier.show({ id, title, body, target: { kind: "obstacle", vehicleId } }).catch(crashReports.report);
    } else if (before && before.motion !== status.motion) {
      feedback.announce(describeStatus(status));
      if (before.motion === "obstacle") notifier.cancel(id).catch(crashReports.report);
    }
  });
}
