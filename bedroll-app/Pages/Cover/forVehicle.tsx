import type { Vehicle } from "@bedroll/contract";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { useVehicle } from "../../hooks/useGarage";
import type { CoverRoute, Navigation, PageProps } from "../routeParams";

export interface VehiclePageProps {
  vehicle: Vehicle;
  navigation: Navigation;
}

/** Hands a page its vehicle, and leaves the page if the vehicle is removed on another phone. */
export function forVehicle(Page: ComponentType<VehiclePageProps>): ComponentType<PageProps<CoverRoute>> {
  return function VehiclePage({ route, navigation }): ReactNode {
    const vehicle = useVehicle(route.params.vehicleId);
    useEffect(() => {
      if (!vehicle && navigation.isFocused()) navigation.popTo("Tabs");
    }, [vehicle, navigation]);
    return vehicle && <Page key={vehicle.id} vehicle={vehicle} navigation={navigation as Navigation} />;
  };
}
