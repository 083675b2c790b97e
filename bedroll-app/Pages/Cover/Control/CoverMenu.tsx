import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { MenuRow } from "../../../Components/MenuRow";
import { useActiveAlerts } from "../../../hooks/useMaintenance";
import type { Navigation } from "../../routeParams";

const PAGES = [
  { route: "LightSettings", label: "Light settings", icon: "bulb-outline" },
  { route: "Security", label: "Security", icon: "shield-checkmark-outline" },
  { route: "Maintenance", label: "Maintenance", icon: "construct-outline" },
  { route: "Accessibility", label: "Accessibility", icon: "accessibility-outline" },
  { route: "DeviceInfo", label: "Device info", icon: "information-circle-outline" },
] as const;

export function CoverMenu({ vehicleId }: { vehicleId: string }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const alerts = useActiveAlerts(vehicleId).length;
  const alertNote = alerts > 0 ? `${alerts} active ${alerts === 1 ? "alert" : "alerts"}` : undefined;

  return (
    <>
      {PAGES.map(({ route, ...row }) => (
        <MenuRow
          key={route}
          {...row}
          note={route === "Maintenance" ? alertNote : undefined}
          onPress={() => navigation.navigate(route, { vehicleId })}
        />
      ))}
      <MenuRow
        label="Troubleshooting"
        icon="help-buoy-outline"
        onPress={() => navigation.navigate("ConnectionHelp")}
      />
    </>
  );
}
