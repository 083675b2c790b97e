import { passwordChangeSchema } from "@bedroll/contract";
import type { ReactNode } from "react";
import { Field } from "../../Components/Field";
import { PageFrame } from "../../Components/PageFrame";
import { Submit } from "../../Components/Submit";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useFinish } from "../../hooks/useFinish";
import { useAccount } from "../../Providers/contexts";
import { OfflineNote } from "./OfflineNote";

export function ChangePassword(): ReactNode {
  const { api } = useAccount();
  const finish = useFinish();
  const form = useCheckedForm({
    schema: passwordChangeSchema,
    blank: { currentPassword: "", newPassword: "" },
    onSubmit: (change) => api.send("POST", "/auth/password", change).then(() => finish("Password changed")),
    blame: { wrong_password: "currentPassword", common_password: "newPassword" },
  });

  return (
    <PageFrame header={<TitleBar title="Change password" />}>
      <OfflineNote />
      <Words tone="muted">Your other phones will be signed out.</Words>
      <Field form={form} name="currentPassword" label="Current password" kind="password" next="newPassword" />
      <Field form={form} name="newPassword" label="New password" kind="newPassword" />
      <Submit form={form} label="Change password" />
    </PageFrame>
  );
}
