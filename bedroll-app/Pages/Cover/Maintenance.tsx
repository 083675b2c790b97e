import { useEffect, useEffectEvent, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { CounterCircle } from "../../Components/CounterCircle";
import { PageFrame } from "../../Components/PageFrame";
import { Card, RowLine } from "../../Components/Row";
import { MenuRow } from "../../Components/MenuRow";
import { Section } from "../../Components/Section";
import { Words } from "../../Components/Words";
import { ALERT_WORDS } from "../../helper/coverWords";
import { formatHours, formatMoment } from "../../helper/format";
import { SPACE } from "../../helper/tokens";
import { useLink } from "../../hooks/useCover";
import { useCoverRecord } from "../../hooks/useCoverRecord";
import { useActiveAlerts, useShareLog } from "../../hooks/useMaintenance";
import { useToast } from "../../hooks/useToast";
import { useAccount } from "../../Providers/contexts";
import { CoverTitle } from "./CoverTitle";
import type { VehiclePageProps } from "./forVehicle";
import { LinkBanner } from "./LinkBanner";

export function Maintenance({ vehicle }: VehiclePageProps): ReactNode {
  const isLive = useLink(vehicle.id) === "live";
  const shareLog = useShareLog(vehicle.id);
  return (
    <PageFrame header={<CoverTitle title="Maintenance" vehicleId={vehicle.id} />}>
      <LinkBanner vehicle={vehicle} />
      <Counters vehicleId={vehicle.id} isLive={isLive} />
      <ActiveAlerts vehicleId={vehicle.id} />
      <Section title="Support">
        <MenuRow
          label="Share log"
          icon="document-text-outline"
          note={
            shareLog.busy
              ? `Reading the log: ${shareLog.entriesRead} entries`
              : "The cover's own record, as a text file"
          }
          trailing="share-outline"
          disabled={!isLive}
          busy={shareLog.busy}
          onPress={shareLog.run}
        />
      </Section>
    </PageFrame>
  );
}

function Counters({ vehicleId, isLive }: { vehicleId: string; isLive: boolean }): ReactNode {
  const { readings } = useAccount().covers;
  const toast = useToast();
  const { counters } = useCoverRecord((stores) => stores.readings, vehicleId);
  const read = useEffectEvent(() => readings.counters(vehicleId).catch(toast.failed));
  useEffect(() => void (isLive && read()), [isLive]);

  return (
    <Section>
      <View style={styles.circles}>
        <CounterCircle
          label="Open/close cycles"
          ring="amber"
          value={counters?.cycles.toLocaleString("en-US")}
        />
        <CounterCircle
          label="White bar hours"
          ring="muted"
          value={counters && formatHours(counters.whiteSeconds)}
        />
        <CounterCircle
          label="Red bar hours"
          ring="danger"
          value={counters && formatHours(counters.redSeconds)}
        />
      </View>
      <Words kind="caption" tone="muted" centered>
        {counters ? `Read ${formatMoment(counters.readAt)}` : "Not read yet"}
      </Words>
    </Section>
  );
}

function ActiveAlerts({ vehicleId }: { vehicleId: string }): ReactNode {
  const { alerts } = useAccount().covers;
  const active = useActiveAlerts(vehicleId);
  return (
    <Section title="Alerts">
      {active.length === 0 && (
        <Card>
          <RowLine icon="checkmark-circle-outline" label="No active alerts" tone="muted" />
        </Card>
      )}
      {active.map(({ type, raisedAt }) => (
        <Card key={type}>
          <RowLine
            icon="alert-circle"
            tone="accent"
            label={ALERT_WORDS[type].title}
            note={formatMoment(raisedAt)}
          />
          <Words>{ALERT_WORDS[type].advice}</Words>
          <Button label="Dismiss" look="secondary" onPress={() => alerts.dismiss(vehicleId, type)} />
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ circles: { flexDirection: "row", gap: SPACE.md } });
