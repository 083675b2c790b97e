import { passwordResetSchema } from "@bedroll/contract";
import type { ReactNode } from "react";
import { Button } from "../../Components/Button";
import { Field } from "../../Components/Field";
import { PageFrame } from "../../Components/PageFrame";
import { Submit } from "../../Components/Submit";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useAction } from "../../hooks/useAction";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useGate } from "../../Providers/contexts";
import type { PageProps } from "../routeParams";

export function ResetPassword({ route }: PageProps<"ResetPassword">): ReactNode {
  const { email } = route.params;
  const gate = useGate();
  const resend = useAction(() => gate.askForResetCode(email).then(() => "A new code is on its way"));
  const form = useCheckedForm({
    schema: passwordResetSchema,
    blank: { email, code: "", password: "" },
    onSubmit: (reset) => gate.resetPassword(reset),
    blame: { bad_code: "code", common_password: "password" },
  });

  return (
    <PageFrame header={<TitleBar title="Check your email" />}>
      <Words tone="muted">
        If {email} has an account, we've sent it an 8-digit code. It works for 10 minutes.
      </Words>
      <Field form={form} name="code" label="Code" kind="code" next="password" />
      <Field form={form} name="password" label="New password" kind="newPassword" />
      <Submit form={form} label="Reset password" />
      <Button label="Send a new code" look="quiet" busy={resend.busy} onPress={resend.run} />
    </PageFrame>
  );
}
