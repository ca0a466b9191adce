import { router } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/Icon";
import { type MenuItem, MenuSheet } from "@/components/ui/Menu";
import { Touchable } from "@/components/ui/Touchable";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { FLOATING_SHADOW, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const BUTTON_SIZE = 56;

function useAddItems(): (MenuItem | false)[] {
  const { permissions } = useAccount();
  return [
    {
      label: t("today.add.quickSale"),
      description: t("today.add.quickSaleHint"),
      icon: "flash-outline",
      needsConnection: true,
      onPress: () => router.push("/quick-sale"),
    },
    { label: t("customers.newEstimate"), icon: "document-text-outline", onPress: () => router.push("/estimates/new") },
    permissions.includes("dispatch_jobs") && {
      label: t("customers.newJob"),
      icon: "calendar-outline",
      needsConnection: true,
      onPress: () => router.push("/jobs/new"),
    },
    permissions.includes("manage_billing") && {
      label: t("customers.newInvoice"),
      icon: "receipt-outline",
      onPress: () => router.push("/invoices/new"),
    },
    permissions.includes("manage_customers") && {
      label: t("customers.new"),
      icon: "person-add-outline",
      needsConnection: true,
      onPress: () => router.push("/customers/new"),
    },
  ];
}

/** Floats over the bottom right corner of its parent. */
export function AddButton() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const menu = useDisclosure();
  const items = useAddItems();
  // With a sidebar, no tab bar covers the bottom inset.
  const bottom = spacing.lg + (useLayout().hasSidebar ? insets.bottom : 0);
  return (
    <>
      <Touchable aria-label={t("common.add")} onPress={menu.open} style={[styles.button, { bottom }]}>
        <Icon name="add" size={28} color="onPrimary" />
      </Touchable>
      {menu.isOpen && <MenuSheet title={t("common.add")} items={items} onClose={menu.close} />}
    </>
  );
}

/** Ends scrolling content, so that its last row can scroll clear of `AddButton`. */
export function AddButtonSpacer() {
  return <View style={useStyles().spacer} />;
}

const useStyles = createStyles((colors) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  spacer: { height: BUTTON_SIZE },
}));
