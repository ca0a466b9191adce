import { navigateToAddress } from "@/components/customers/contactLinks";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import type { AddressDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

export function AddressRow({ address }: { address: Pick<AddressDetail, "line" | "accessNotes"> }) {
  return (
    <ListRow
      title={address.line}
      titleVariant="body"
      subtitle={address.accessNotes}
      trailing={
        <IconButton
          icon="navigate-outline"
          label={t("customers.navigate")}
          variant="tinted"
          onPress={() => navigateToAddress(address)}
        />
      }
    />
  );
}
