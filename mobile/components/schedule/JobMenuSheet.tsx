import { router } from "expo-router";

import { useJobPlanningItems } from "@/components/jobForm/useJobPlanningItems";
import { type MenuItem, MenuSheet } from "@/components/ui/Menu";
import type { JobSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

interface JobMenuSheetProps {
  job: JobSummary;
  leadingItems?: (MenuItem | false)[];
  onClose: () => void;
}

export function JobMenuSheet({ job, leadingItems = [], onClose }: JobMenuSheetProps) {
  const planningItems = useJobPlanningItems(job);
  const openItem: MenuItem = {
    label: t("schedule.openJob"),
    icon: "open-outline",
    onPress: () => router.push(`/jobs/${job.id}`),
  };
  return (
    <MenuSheet title={job.customer.name} items={[...leadingItems, openItem, ...planningItems]} onClose={onClose} />
  );
}
