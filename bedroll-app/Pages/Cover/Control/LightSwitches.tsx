import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SwitchTile } from "../../../Components/SwitchTile";
import { Words } from "../../../Components/Words";
import { SPACE } from "../../../helper/tokens";
import { useCoverSettings } from "../../../hooks/useCoverSettings";

export function LightSwitches({ vehicleId }: { vehicleId: string }): ReactNode {
  const setting = useCoverSettings(vehicleId);
  const alarm = setting("alarm");
  // An alarm that is sounding can always be turned off.
  const isBarred = setting("alarmEnabled").value === false && !alarm.value;

  return (
    <>
      <View style={styles.tiles}>
        <SwitchTile label="Red bar" icon="flashlight" litTone="danger" {...setting("red")} />
        <SwitchTile label="White bar" icon="bulb" {...setting("white")} />
        <SwitchTile label="Alarm" icon="megaphone" {...alarm} disabled={alarm.disabled || isBarred} />
      </View>
      {isBarred && (
        <Words kind="caption" tone="muted">
          To use the alarm, turn on Emergency alarm in Light settings.
        </Words>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: "row", gap: SPACE.sm } });
