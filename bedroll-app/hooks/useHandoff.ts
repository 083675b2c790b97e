import { isHttps } from "../helper/addresses";
import type { Handoff } from "../Ports/Handoff";
import { usePorts } from "../Providers/contexts";
import { useOnline } from "./useFreshness";
import { useToast } from "./useToast";

export const NEEDS_CONNECTION = "Offline. This needs connection to the internet.";

/** Passes the owner to another app, and says so if the phone has none for the job. */
export function useHandoff(): (open: (handoff: Handoff) => Promise<void>) => void {
  const { handoff } = usePorts();
  const toast = useToast();
  return (open) => void open(handoff).catch(() => toast.warn("This phone didn't open that."));
}

/** Opens an address from remote content in the in-app browser. */
export function useBrowse(): (url: string) => void {
  const handOff = useHandoff();
  const online = useOnline();
  const toast = useToast();
  return (url) => {
    if (!isHttps(url)) toast.warn("That link isn't secure, so it wasn't opened.");
    else if (!online) toast.warn(NEEDS_CONNECTION);
    else handOff((handoff) => handoff.browse(url));
  };
}
