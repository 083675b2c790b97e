import type { Vehicle } from "@bedroll/contract";
import { useState, type ReactNode } from "react";
import { Banner } from "../../Components/Banner";
import { Sheet } from "../../Components/Sheet";
import { describeLockout, LINK_ADVICE } from "../../helper/linkAdvice";
import { useLink } from "../../hooks/useCover";
import { useLockoutSeconds } from "../../hooks/useCoverRecord";
import { useAccount } from "../../Providers/contexts";
import { CoverPinForm } from "./CoverPinForm";
import { useRemedy } from "./useRemedy";

/** Says why there is no link, and offers the one thing to do about it. */
export function LinkBanner({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { remote } = useAccount().covers;
  const link = useLink(vehicle.id);
  const lockoutSeconds = useLockoutSeconds(vehicle.serial);
  const [askingPin, setAskingPin] = useState(false);
  const remedyFor = useRemedy((how) => (how === "enterPin" ? setAskingPin(true) : remote.reconnect()));
  const stopAsking = (): void => setAskingPin(false);

  return (
    <>
      {link !== "live" && (
        <Banner
          icon="bluetooth"
          busy={link === "connecting"}
          title={LINK_ADVICE[link].title}
          text={link === "lockedOut" ? describeLockout(lockoutSeconds) : LINK_ADVICE[link].text}
          action={remedyFor(LINK_ADVICE[link])}
        />
      )}
      {askingPin && (
        <Sheet title={`Connect to ${vehicle.name}`} onClose={stopAsking}>
          <CoverPinForm serial={vehicle.serial} onPin={(pin) => remote.enterPin(pin).then(stopAsking)} />
        </Sheet>
      )}
    </>
  );
}
