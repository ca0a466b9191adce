import type { Role } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import type { Tone } from "@/lib/theme/colors";

export const ROLES = ["technician", "dispatcher", "admin"] as const satisfies Role[];

export const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: t(`statuses.role.${role}`),
  description: t(`staff.roles.${role}`),
}));

export const ROLE_TONES: Record<Role, Tone> = { admin: "active", dispatcher: "info", technician: "neutral" };
