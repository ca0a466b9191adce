import { StyleSheet } from "react-native";

import { DraggableJob } from "@/components/schedule/drag/DraggableJob";
import { formatJobTimes } from "@/components/schedule/labels";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { STATUS_TONES } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import type { Segment } from "@/lib/domain/schedule";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import type { ScheduledJob } from "@/lib/queries/schedule";
import { spacing } from "@/lib/theme/metrics";
import { useColors } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/typography";

const LINE_HEIGHT = 16;
const MAX_NAME_LINES = 3;
// A block's height is its duration, so its text cannot grow far. The list view scales fully.
const MAX_FONT_SCALE = 1.15;

interface JobBlockProps {
  segment: Segment<ScheduledJob>;
  height: number;
  /** What follows the customer's name on a job that is only scheduled. `none` is for a narrow column. */
  detail: "title" | "time" | "none";
}

export function JobBlock({ segment, height, detail }: JobBlockProps) {
  const colors = useColors();
  const { job, isContinuation } = segment;
  const tone = STATUS_TONES[job.status];
  const times = formatJobTimes(segment, useFormatters());
  const statusText = t(`statuses.job.${job.status}`);
  const isNarrow = detail === "none";
  const lineCount = Math.floor((height - spacing.md) / LINE_HEIGHT);

  function getDetailText(): string {
    if (isContinuation) return t("schedule.until", { time: times.end });
    if (job.status !== "scheduled") return statusText;
    return detail === "time" ? times.start : job.title;
  }

  return (
    <DraggableJob
      job={job}
      label={joinDetails(job.customer.name, job.title, t("schedule.timeRange", times), statusText)}
      isLocked={isContinuation}
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] },
      ]}
    >
      <Text
        variant="caption"
        numberOfLines={Math.max(1, Math.min(MAX_NAME_LINES, isNarrow ? lineCount : lineCount - 1))}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isNarrow && styles.narrowName}
      >
        {job.customer.name}
      </Text>
      {!isNarrow && (
        <Row gap="xs">
          <Text color={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.detail}>
            {getDetailText()}
          </Text>
          {job.recurrence?.status === "active" && <Icon name="repeat" size={13} color={tone} />}
        </Row>
      )}
    </DraggableJob>
  );
}

const styles = StyleSheet.create({
  block: { overflow: "hidden", marginBottom: 2, paddingTop: 5, paddingLeft: 6, paddingRight: 2, borderLeftWidth: 3 },
  narrowBlock: { paddingTop: 3, paddingLeft: 2, paddingRight: 0, borderLeftWidth: 0, borderTopWidth: 2 },
  narrowName: { fontSize: 10, lineHeight: 13, letterSpacing: -0.3 },
  detail: { flexShrink: 1, fontFamily: fonts.regular, fontSize: 12, lineHeight: LINE_HEIGHT },
});
