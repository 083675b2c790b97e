import NetInfo from "@react-native-community/netinfo";
import type { Network } from "../Ports/Network";

// Left on, its reachability check would call Google every minute. A failed request tells us as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
