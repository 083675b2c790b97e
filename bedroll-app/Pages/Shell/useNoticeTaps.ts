import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { NoticeTarget } from "../../Ports/Notifier";
import { usePorts } from "../../Providers/contexts";
import type { RouteParams } from "../routeParams";

/** Opens the page of a tapped notification. While the app is locked, the tap waits. */
export function useNoticeTaps(navigator: NavigationContainerRef<RouteParams>, canOpen: boolean): void {
  const { notifier } = usePorts();
  const waiting = useRef<NoticeTarget | null>(null);

  useEffect(() => {
    function open(target: NoticeTarget): void {
      waiting.current = canOpen ? null : target;
      if (!canOpen) return;
      const [screen, page] =
        target.kind === "news"
          ? ["News", { name: "Article", params: { newsId: target.newsId } }]
          : ["Garage", { name: "Control", params: { vehicleId: target.vehicleId } }];
      // A whole new stack, so that no other vehicle's pages stay underneath.
      navigator.reset({ index: 1, routes: [{ name: "Tabs", params: { screen } }, page] });
    }
    if (waiting.current) open(waiting.current);
    return notifier.onTap(open);
  }, [navigator, notifier, canOpen]);
}
