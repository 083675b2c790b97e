import { createContext, use, type Context } from "react";
import type { Account } from "../Account/Account";
import type { Gate } from "../Account/Gate";
import type { Ports } from "../Ports";

export const PortsContext = createContext<Ports | null>(null);
export const GateContext = createContext<Gate | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error("A hook was used outside its provider");
  return value;
}

export const usePorts = (): Ports => useProvided(PortsContext);
export const useGate = (): Gate => useProvided(GateContext);
export const useAccount = (): Account => useProvided(AccountContext);
