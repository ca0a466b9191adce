import { type DeletionProps, PasswordConfirmationSheet } from "@/components/settings/PasswordConfirmationSheet";
import { Button } from "@/components/ui/Button";
import { ActionBar } from "@/components/ui/Screen";
import { useDisclosure } from "@/lib/hooks/useDisclosure";

/** A screen's footer for an irreversible deletion. It asks for the password before it calls `onDelete`. */
export function DeletionBar(props: DeletionProps) {
  const sheet = useDisclosure();
  return (
    <>
      <ActionBar>
        <Button
          fill
          label={props.label}
          icon="trash-outline"
          variant="destructive"
          needsConnection
          onPress={sheet.open}
        />
      </ActionBar>
      {sheet.isOpen && <PasswordConfirmationSheet {...props} onClose={sheet.close} />}
    </>
  );
}
