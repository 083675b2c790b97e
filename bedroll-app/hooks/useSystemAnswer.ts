import { useQuery } from "@tanstack/react-query";
import type { NoticePermission } from "../Ports/Notifier";
import { usePorts } from "../Providers/contexts";

// Both can change in the phone's settings, and a query asks again on each return to the app.

export function useNoticePermission(): { permission?: NoticePermission; ask(): void; recheck(): void } {
  const { notifier, crashReports } = usePorts();
  const { data, refetch } = useQuery({
    queryKey: ["notice-permission"],
    queryFn: () => notifier.permission(),
  });
  const recheck = (): void => void refetch();
  return {
    permission: data,
    recheck,
    ask: () => void notifier.askPermission().then(recheck, crashReports.report),
  };
}

export function useBiometricsAvailable(): boolean | undefined {
  const { biometrics } = usePorts();
  return useQuery({ queryKey: ["biometrics"], queryFn: () => biometrics.available() }).data;
}
