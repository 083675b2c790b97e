import type { ReactNode } from "react";
import { Field } from "../../Components/Field";
import { PageFrame } from "../../Components/PageFrame";
import { Submit } from "../../Components/Submit";
import { TitleBar } from "../../Components/TitleBar";
import { Words } from "../../Components/Words";
import { deleteAccountSchema } from "../../helper/formSchemas";
import { useCheckedForm } from "../../hooks/useCheckedForm";
import { useAccount } from "../../Providers/contexts";
import { OfflineNote } from "./OfflineNote";

export function DeleteAccount(): ReactNode {
  const account = useAccount();
  const form = useCheckedForm({
    schema: deleteAccountSchema,
    blank: { word: "" },
    onSubmit: () => account.delete(),
  });
  return (
    <PageFrame header={<TitleBar title="Delete account" />}>
      <OfflineNote />
      <Words>
        This erases {account.user.email}, its garage, and all that this phone keeps for it. It can't be
        undone.
      </Words>
      <Words tone="muted">Your covers aren't reset. Make sure you know their Bluetooth PINs first.</Words>
      <Field
        form={form}
        name="word"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Submit form={form} label="Delete account" look="destructive" />
    </PageFrame>
  );
}
