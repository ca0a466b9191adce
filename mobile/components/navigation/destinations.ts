import type { IconName } from "@/components/ui/Icon";
import type { Permission } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import type navigationTexts from "@/lib/i18n/en/navigation.json";
import { useAccount } from "@/lib/queries/account";
import { useNewBookingCount } from "@/lib/queries/bookings";

interface Destination {
  name: keyof typeof navigationTexts;
  path: string;
  icon: IconName;
  selectedIcon: IconName;
  /** The route's name in the tab navigator. Destinations without one are listed under More. */
  tabRouteName?: string;
  /** Other top-level paths whose screens belong to this destination. */
  relatedPaths?: string[];
  permission?: Permission;
  /** The number of items that wait there, and what a screen reader says of them. */
  badge?: { count: number; description: string };
}

const DESTINATIONS: Destination[] = [
  { name: "today", path: "/", icon: "today-outline", selectedIcon: "today", tabRouteName: "index" },
  { name: "schedule", path: "/schedule", icon: "calendar-outline", selectedIcon: "calendar", tabRouteName: "schedule" },
  { name: "customers", path: "/customers", icon: "people-outline", selectedIcon: "people", tabRouteName: "customers" },
  {
    name: "billing",
    path: "/billing",
    icon: "receipt-outline",
    selectedIcon: "receipt",
    tabRouteName: "billing",
    relatedPaths: ["/estimates", "/invoices", "/preview", "/quick-sale", "/unbilled"],
  },
  { name: "jobs", path: "/jobs", icon: "construct-outline", selectedIcon: "construct" },
  { name: "bookings", path: "/bookings", icon: "mail-outline", selectedIcon: "mail", permission: "manage_bookings" },
  {
    name: "reports",
    path: "/reports",
    icon: "stats-chart-outline",
    selectedIcon: "stats-chart",
    permission: "view_reports",
  },
  {
    name: "settings",
    path: "/settings",
    icon: "settings-outline",
    selectedIcon: "settings",
    permission: "manage_settings",
  },
  { name: "sync", path: "/sync", icon: "cloud-done-outline", selectedIcon: "cloud-done" },
  { name: "account", path: "/account", icon: "person-outline", selectedIcon: "person" },
];

const MORE_DESTINATION: Destination = {
  name: "more",
  path: "/more",
  icon: "ellipsis-horizontal-outline",
  selectedIcon: "ellipsis-horizontal",
  tabRouteName: "more",
};

/** The destinations that the member may open. The tabs, More and the sidebar all come from this list. */
export function useDestinations(): Destination[] {
  const { permissions } = useAccount();
  const { count } = useNewBookingCount();
  const badge = count > 0 ? { count, description: t("bookings.newCount", { count }) } : undefined;
  const permitted = DESTINATIONS.filter(({ permission }) => !permission || permissions.includes(permission));
  return permitted.map((destination) => (destination.name === "bookings" ? { ...destination, badge } : destination));
}

/** The More tab carries the badge of the destination that it lists. */
export function useTabDestinations(): Destination[] {
  const destinations = useDestinations();
  const badge = destinations.find((destination) => destination.badge)?.badge;
  return [...destinations.filter((destination) => destination.tabRouteName), { ...MORE_DESTINATION, badge }];
}
