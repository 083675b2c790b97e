import type { Button } from "../Cover/protocol";
import { useAccount, usePorts } from "../Providers/contexts";
import { useToast } from "./useToast";

/** The only way from a screen to the motor. */
export function usePress(vehicleId: string): (button: Button) => void {
  const { remote } = useAccount().covers;
  const { feedback } = usePorts();
  const toast = useToast();
  return (button) => {
    remote.press(vehicleId, button).catch(toast.failed);
    feedback.tap();
  };
}
