import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { PageFrame } from "../../../Components/PageFrame";
import { SPACE } from "../../../helper/tokens";
import { useAccount } from "../../../Providers/contexts";
import { CoverTitle } from "../CoverTitle";
import type { VehiclePageProps } from "../forVehicle";
import { CoverMenu } from "./CoverMenu";
import { LightSwitches } from "./LightSwitches";
import { MotionButtons } from "./MotionButtons";
import { Readout } from "./Readout";
import { Stage } from "./Stage";

/** The screen is shared out by height alone, so no banner or scroll can move the three buttons. */
export function Control({ vehicle }: VehiclePageProps): ReactNode {
  const { remote } = useAccount().covers;
  const { id, serial } = vehicle;
  useEffect(() => remote.choose({ id, serial }, true), [remote, id, serial]);

  return (
    <PageFrame layout="fixed" header={<CoverTitle title={vehicle.name} vehicleId={id} />}>
      <View style={styles.above}>
        <Stage vehicle={vehicle} />
        <Readout vehicleId={id} />
      </View>
      <MotionButtons vehicleId={id} />
      <View style={styles.below}>
        <ScrollView contentContainerStyle={styles.list}>
          <LightSwitches vehicleId={id} />
          <CoverMenu vehicleId={id} />
        </ScrollView>
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  above: { flex: 2, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  below: { flex: 1 },
  list: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
