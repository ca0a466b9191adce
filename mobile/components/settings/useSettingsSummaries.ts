import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { formatDecimal } from "@/lib/i18n/locale";
import { type MemberAccount, useAccount } from "@/lib/queries/account";
import { useBookingLinkQuery } from "@/lib/queries/bookings";
import { useCatalogQuery } from "@/lib/queries/catalog";
import { useInvitationsQuery } from "@/lib/queries/invitations";
import { useMembersQuery } from "@/lib/queries/members";
import { useNotificationRulesQuery } from "@/lib/queries/notificationRules";

function describePayments({ business, capabilities }: MemberAccount): string {
  if (capabilities.cardPayments && business.paymentAccountId) return t("settings.payments.cards");
  if (business.paymentInstructions || business.paymentLink) return t("settings.payments.instructions");
  return t("settings.payments.none");
}

function describeAccounting({ business, capabilities }: MemberAccount): string {
  if (!capabilities.accounting) return t("settings.accounting.exportOnly");
  return t(business.accountingRealmId ? "settings.accounting.connected" : "settings.accounting.disconnected");
}

/** The current value of each setting, as one line. A line is undefined until its query has data. */
export function useSettingsSummaries() {
  const account = useAccount();
  const { data: catalogItems } = useCatalogQuery();
  const { data: members } = useMembersQuery();
  const { data: invitations = [] } = useInvitationsQuery();
  const { data: rules } = useNotificationRulesQuery();
  const { data: bookingLink } = useBookingLinkQuery();
  const { name, taxRatePct } = account.business;
  const automaticEvents = new Set(rules?.filter((rule) => rule.isAutomatic && rule.enabled).map((rule) => rule.event));

  return {
    profile: joinDetails(name, t("settings.taxRate", { rate: formatDecimal(taxRatePct) })),
    catalog: catalogItems && t("settings.serviceCount", { count: catalogItems.length }),
    staff:
      members &&
      joinDetails(
        t("settings.memberCount", { count: members.length }),
        invitations.length > 0 && t("settings.invitedCount", { count: invitations.length }),
      ),
    rules: rules && t("settings.rules.summary", { count: automaticEvents.size }),
    booking: bookingLink?.url.replace(/^https?:\/\//, ""),
    payments: describePayments(account),
    accounting: describeAccounting(account),
  };
}
