import type { Vehicle } from "@bedroll/contract";
import { useEffect, useState } from "react";
import type { NearbyCover, NearbyCovers } from "../Cover/features/NearbyCovers";
import type { Introduced } from "../Cover/features/NewCover";
import { useAccount, usePorts } from "../Providers/contexts";

interface AddCover {
  nearby: NearbyCovers;
  chosen: NearbyCover | null;
  introduced: Introduced | null;
  choose(cover: NearbyCover | null): void;
  connect(cover: NearbyCover, pin: string): Promise<void>;
  flashLights(cover: Introduced): Promise<void>;
  save(cover: Introduced, name: string): Promise<Vehicle>;
}

/** The steps of Add cover: choose from the scan, give the PIN, name the vehicle. */
export function useAddCover(): AddCover {
  const { covers, garage } = useAccount();
  const { notifier, crashReports } = usePorts();
  const [{ nearby, newCover }] = useState(() => covers.beginAdding());
  const [chosen, setChosen] = useState<NearbyCover | null>(null);
  const [introduced, setIntroduced] = useState<Introduced | null>(null);
  useEffect(() => newCover.reserveRadio(), [newCover]);

  return {
    nearby,
    chosen,
    introduced,
    choose(cover) {
      void newCover.hangUp();
      setIntroduced(null);
      setChosen(cover);
    },
    connect: async (cover, pin) => setIntroduced(await newCover.introduce(cover, pin)),
    flashLights: (cover) => newCover.flashLights(cover),
    async save(cover, name) {
      const { model, hardware, firmware, firmwareDate } = cover.info;
      const { serial, bleId } = cover;
      const vehicle = await garage.add({ name, serial, bleId, model, hardware, firmware, firmwareDate });
      await newCover.keep(vehicle.id, cover);
      covers.remote.choose(vehicle);
      // Asked now, when there is first a cover that could meet an obstacle.
      notifier
        .permission()
        .then((permission) => (permission === "unasked" ? notifier.askPermission() : permission))
        .catch(crashReports.report);
      return vehicle;
    },
  };
}
