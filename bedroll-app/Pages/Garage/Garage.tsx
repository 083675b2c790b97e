import type { Vehicle } from "@bedroll/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { Button, type ButtonProps } from "../../Components/Button";
import { EmptyState } from "../../Components/EmptyState";
import { ListPage } from "../../Components/ListPage";
import { TabTitle } from "../../Components/TitleBar";
import { TruckBed } from "../../Components/TruckBed/TruckBed";
import { useGarage } from "../../hooks/useGarage";
import type { Navigation } from "../routeParams";
import { VehicleCard } from "./VehicleCard";
import { VehicleSheet, type VehicleTask } from "./VehicleSheet";

export function Garage(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { vehicles, freshness } = useGarage();
  const [editing, setEditing] = useState<{ vehicle: Vehicle; task: VehicleTask } | null>(null);
  const add: ButtonProps = {
    label: "Add cover",
    icon: "add",
    onPress: () => navigation.navigate("AddCover"),
  };

  return (
    <ListPage
      header={<TabTitle title="Garage" />}
      groups={[{ data: vehicles }]}
      freshness={freshness}
      offlineText="Your covers still work over Bluetooth."
      empty={
        <EmptyState
          picture={<ShowTruck />}
          title="No covers yet"
          text="Stand by your truck with the PIN from the cover's manual."
          action={add}
        />
      }
      renderRow={(vehicle) => (
        <VehicleCard
          vehicle={vehicle}
          onOpen={() => navigation.navigate("Control", { vehicleId: vehicle.id })}
          onTask={(task) => setEditing({ vehicle, task })}
        />
      )}
      footer={<Button {...add} look="secondary" />}
    >
      {editing && (
        <VehicleSheet
          {...editing}
          onTask={(task) => setEditing({ ...editing, task })}
          onClose={() => setEditing(null)}
        />
      )}
    </ListPage>
  );
}

function ShowTruck(): ReactNode {
  return (
    <View style={styles.truck}>
      <TruckBed position={useSharedValue(55)} red white={false} />
    </View>
  );
}

const styles = StyleSheet.create({ truck: { width: 200, height: 188 } });
