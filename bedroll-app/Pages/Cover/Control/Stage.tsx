import type { Vehicle } from "@bedroll/contract";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Banner } from "../../../Components/Banner";
import { useCover, useLive } from "../../../hooks/useCover";
import { useAccount } from "../../../Providers/contexts";
import { LinkBanner } from "../LinkBanner";
import { LiveTruck } from "../LiveTruck";
import { ObstacleBanner } from "../ObstacleBanner";

const SMALLEST_TRUCK = 72;

/** The truck, in whatever room the banners leave it. */
export function Stage({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { remote } = useAccount().covers;
  const { isLive, motion, restingAt = 0 } = useCover(vehicle.id);
  const { motorFailed, obstacles } = useLive(vehicle.id, ({ motorFailed, obstacles }) => ({
    motorFailed,
    obstacles,
  }));
  const [hasRoom, setHasRoom] = useState(true);

  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.stage}>
      <LinkBanner vehicle={vehicle} />
      {isLive && motion === "obstacle" && (
        <ObstacleBanner key={obstacles} title="Obstacle detected" stoppedAt={restingAt} />
      )}
      {motorFailed && (
        <Banner
          icon="construct"
          title="Motor failure"
          text="Open and Close are off. Reconnect to check the motor again."
          action={{ label: "Reconnect", onPress: () => remote.reconnect() }}
        />
      )}
      <View
        onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height >= SMALLEST_TRUCK)}
        style={styles.room}
      >
        <View style={[styles.truck, !isLive && styles.unlinked, !hasRoom && styles.hidden]}>
          <LiveTruck vehicleId={vehicle.id} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  room: { flexGrow: 1, overflow: "hidden" },
  truck: { ...StyleSheet.absoluteFill, top: 8 },
  unlinked: { opacity: 0.45 },
  hidden: { opacity: 0 },
});
