import type { ReactNode } from "react";
import { Button } from "../../Components/Button";
import { PageFrame } from "../../Components/PageFrame";
import { Card, RowLine } from "../../Components/Row";
import { Section } from "../../Components/Section";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import type { PageProps } from "../routeParams";

const TIPS = [
  {
    icon: "walk-outline",
    label: "Get closer",
    text: "Bluetooth reaches a few truck lengths in the open, and much less through a wall or a garage door.",
  },
  {
    icon: "people-outline",
    label: "One phone at a time",
    text: "If someone else has Bedroll open for this truck, ask them to leave the app. That frees the cover.",
  },
  {
    icon: "battery-half-outline",
    label: "Check the power",
    text: "If the key fob doesn't work either, check the truck's battery and the cover's fuse.",
  },
  {
    icon: "bluetooth",
    label: "Pair again",
    text: "Forget the cover in the phone's Bluetooth settings, tap Reconnect, and accept the request to pair.",
  },
  {
    icon: "warning-outline",
    label: "It keeps stopping",
    text: "The cover stops when it meets resistance. Look for cargo above the rails, or ice and grit inside them.",
  },
] as const;

export function ConnectionHelp({ navigation }: PageProps<"ConnectionHelp">): ReactNode {
  return (
    <PageFrame header={<TitleBar title="Troubleshooting" />}>
      <Section>
        {TIPS.map(({ text, ...line }) => (
          <Card key={line.label}>
            <RowLine {...line} />
            <Words tone="muted">{text}</Words>
          </Card>
        ))}
      </Section>
      <Button label="Contact us" look="secondary" onPress={() => navigation.navigate("Contact")} />
    </PageFrame>
  );
}
