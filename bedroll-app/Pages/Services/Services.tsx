import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { MenuRow } from "../../Components/MenuRow";
import { PageFrame } from "../../Components/PageFrame";
import { Section } from "../../Components/Section";
import { TabTitle } from "../../Components/TitleBar";
import type { Navigation } from "../routeParams";

const PAGES = [
  {
    route: "Dealers",
    label: "Find dealers",
    note: "For fitting, repairs and parts",
    icon: "location-outline",
  },
  {
    route: "Contact",
    label: "Contact us",
    note: "Write to the people who make your cover",
    icon: "mail-outline",
  },
  {
    route: "ConnectionHelp",
    label: "Troubleshooting",
    note: "If it won't connect or keeps stopping",
    icon: "help-buoy-outline",
  },
] as const;

export function Services(): ReactNode {
  const navigation = useNavigation<Navigation>();
  return (
    <PageFrame header={<TabTitle title="Services" />}>
      <Section>
        {PAGES.map(({ route, ...row }) => (
          <MenuRow key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </Section>
    </PageFrame>
  );
}
