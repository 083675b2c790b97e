import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { OverlayHost } from "../../Components/Overlays";
import { useVehicle } from "../../hooks/useGarage";
import { useNewsImagesAhead } from "../../hooks/useNewsFeed";
import { useAccount } from "../../Providers/contexts";
import { useNavigationTheme } from "../../Providers/Palette";
import type { RouteParams } from "../routeParams";
import { AlertPopUp } from "./AlertPopUp";
import { CoverWatch } from "./CoverWatch";
import { useNoticeTaps } from "./useNoticeTaps";

/** The routes, with all that follows the connected cover from page to page. */
export function Unlocked({ locked, children }: { locked: boolean; children: ReactNode }): ReactNode {
  const navigator = useNavigationContainerRef<RouteParams>();
  const [page, setPage] = useState<string>();
  const notePage = (): void => setPage(navigator.getCurrentRoute()?.name);
  const vehicle = useVehicle(useStore(useAccount().covers.remote.live, ({ vehicleId }) => vehicleId));
  useNoticeTaps(navigator, page !== undefined && !locked);
  useNewsImagesAhead();

  return (
    <>
      {vehicle && <CoverWatch key={vehicle.id} vehicle={vehicle} onControl={page === "Control"} />}
      <OverlayHost>
        <NavigationContainer
          ref={navigator}
          theme={useNavigationTheme()}
          onReady={notePage}
          onStateChange={notePage}
        >
          {children}
        </NavigationContainer>
        {vehicle && <AlertPopUp vehicle={vehicle} />}
      </OverlayHost>
    </>
  );
}
