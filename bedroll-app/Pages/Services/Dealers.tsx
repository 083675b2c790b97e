import { DEALERS_MAX, type Dealer } from "@bedroll/contract";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../Components/Button";
import { EmptyState } from "../../Components/EmptyState";
import { ListPage } from "../../Components/ListPage";
import { Card, RowLine } from "../../Components/Row";
import { SearchBox } from "../../Components/SearchBox";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { SPACE } from "../../helper/tokens";
import { useDealers } from "../../hooks/useDirectory";
import { useHandoff } from "../../hooks/useHandoff";

export function Dealers(): ReactNode {
  const [typed, setTyped] = useState("");
  const { dealers, freshness } = useDealers(typed);
  const more = dealers?.length === DEALERS_MAX && (
    <Words tone="muted" centered>
      These are the first {DEALERS_MAX}. Search to narrow them down.
    </Words>
  );
  return (
    <ListPage
      header={<TitleBar title="Dealers" />}
      groups={[{ data: dealers }]}
      freshness={freshness}
      offlineText="Showing the dealers saved on this phone."
      empty={
        <EmptyState
          icon="location-outline"
          title="No dealers found"
          text="Try a nearby city, or part of the name."
        />
      }
      renderRow={(dealer) => <DealerCard {...dealer} />}
      footer={more}
    >
      <SearchBox label="Search by name or city" value={typed} onChange={setTyped} />
    </ListPage>
  );
}

const DealerCard = memo(function DealerCard({ name, city, phone, lat, lng }: Dealer): ReactNode {
  const handOff = useHandoff();
  return (
    <Card>
      <RowLine label={name} note={`${city}\n${phone}`}>
        <View style={styles.actions}>
          <IconButton
            label={`Call ${name}`}
            icon="call"
            tone="accent"
            onPress={() => handOff((handoff) => handoff.call(phone))}
          />
          <IconButton
            label={`Directions to ${name}`}
            icon="navigate"
            tone="accent"
            onPress={() => handOff((handoff) => handoff.directions(lat, lng))}
          />
        </View>
      </RowLine>
    </Card>
  );
});

const styles = StyleSheet.create({ actions: { flexDirection: "row", marginHorizontal: -SPACE.md } });
