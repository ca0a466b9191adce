import { PasswordConfirmationSheet } from "@/components/settings/PasswordConfirmationSheet";
import { OverflowMenu } from "@/components/ui/Menu";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { deleteAccount } from "@/lib/queries/profile";
import { signOut } from "@/lib/queries/session";

/** The account actions of a user without a business, who has no Account screen. */
export function SetupMenu() {
  const deletionSheet = useDisclosure();
  const deletionLabel = t("account.delete.title");
  return (
    <>
      <OverflowMenu
        title={t("navigation.account")}
        items={[
          { label: t("account.signOut"), icon: "log-out-outline", onPress: signOut },
          {
            label: deletionLabel,
            icon: "trash-outline",
            isDestructive: true,
            needsConnection: true,
            onPress: deletionSheet.open,
          },
        ]}
      />
      {deletionSheet.isOpen && (
        <PasswordConfirmationSheet
          label={deletionLabel}
          successMessage={t("account.delete.done")}
          onDelete={deleteAccount}
          onClose={deletionSheet.close}
        />
      )}
    </>
  );
}
