import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { EmptyState } from "../../Components/EmptyState";
import { PageFrame } from "../../Components/PageFrame";

export function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <PageFrame layout="centered">
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        text="This screen couldn't be shown. Your covers and settings are as you left them."
        action={{ label: "Start again", onPress: resetErrorBoundary }}
      />
    </PageFrame>
  );
}
