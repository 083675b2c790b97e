import { LINK_CATEGORIES, type ContentLink, type LinkCategory } from "@bedroll/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "../../Components/EmptyState";
import type { IconName } from "../../Components/Icon";
import { ListPage } from "../../Components/ListPage";
import { MenuRow } from "../../Components/MenuRow";
import { TabTitle } from "../../Components/TitleBar";
import { youtubeIdOf } from "../../helper/addresses";
import { useLinks } from "../../hooks/useDirectory";
import { NEEDS_CONNECTION, useBrowse } from "../../hooks/useHandoff";
import { useToast } from "../../hooks/useToast";
import type { Navigation } from "../routeParams";

const GROUPS: Record<LinkCategory, { title: string; icon: IconName }> = {
  shop: { title: "Online shop", icon: "cart-outline" },
  offers: { title: "Special offers", icon: "pricetag-outline" },
  manual: { title: "Owner's manual", icon: "book-outline" },
  install_manual: { title: "Installation manuals", icon: "build-outline" },
  video: { title: "Installation videos", icon: "play-circle-outline" },
  brochure: { title: "E-brochures", icon: "document-outline" },
  features: { title: "Product features", icon: "sparkles-outline" },
};

export function Extras(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { links, freshness } = useLinks();
  const browse = useBrowse();
  const toast = useToast();

  function open({ title, url }: ContentLink): void {
    const youtubeId = youtubeIdOf(url);
    if (freshness.offline) toast.warn(NEEDS_CONNECTION);
    else if (youtubeId) navigation.navigate("Video", { title, url, youtubeId });
    else browse(url);
  }

  const groups = LINK_CATEGORIES.map((category) => ({
    title: GROUPS[category].title,
    data: links?.filter((link) => link.category === category),
  }));
  return (
    <ListPage
      header={<TabTitle title="Extras" />}
      groups={groups}
      freshness={freshness}
      empty={
        <EmptyState
          icon="grid-outline"
          title="Nothing here yet"
          text="Manuals, videos and offers will show up here."
        />
      }
      renderRow={(link) => (
        <MenuRow label={link.title} icon={GROUPS[link.category].icon} onPress={() => open(link)} />
      )}
    />
  );
}
