import { StyleSheet } from "react-native";

import { DraggableJob } from "@/components/schedule/drag/DraggableJob";
import { formatJobTimes } from "@/components/schedule/labels";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { STATUS_TONES } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import { clamp } from "@/lib/domain/dragGeometry";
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

/** What a block has room for under the customer's name. A status other than scheduled replaces `title` and `time`. */
export type BlockDetail = "none" | "time" | "title" | "all";

interface JobBlockProps {
  segment: Segment<ScheduledJob>;
  height: number;
  detail: BlockDetail;
}

/** One word a line, because a narrow column would otherwise break inside words. */
function StackedName({ name, lineCount }: { name: string; lineCount: number }) {
  return name.split(/\s+/, lineCount).map((word, index) => (
    <Text key={index} variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.narrowName}>
      {word}
    </Text>
  ));
}

export function JobBlock({ segment, height, detail }: JobBlockProps) {
  const colors = useColors();
  const formatters = useFormatters();
  const { job, isContinuation } = segment;
  const tone = STATUS_TONES[job.status];
  const times = formatJobTimes(segment, formatters);
  const timeRange = t("schedule.timeRange", times);
  const statusText = formatters.formatJobStatus(job);
  const isNarrow = detail === "none";
  const lineCount = Math.floor((height - spacing.md) / LINE_HEIGHT);
  const nameLineCount = detail === "all" ? 1 : clamp(lineCount - 1, 1, MAX_NAME_LINES);
  const detailTextProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE, style: styles.detail };

  function getDetailText(): string {
    if (isContinuation) return t("schedule.until", { time: times.end });
    if (job.status !== "scheduled") return joinDetails(statusText, detail === "all" && job.title);
    return detail === "time" ? times.start : job.title;
  }

  return (
    <DraggableJob
      job={job}
      label={joinDetails(job.customer.name, job.title, timeRange, statusText)}
      isLocked={isContinuation}
      style={[
        styles.block,
        isNarrow && styles.narrowBlock,
        { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] },
      ]}
    >
      {isNarrow ? (
        <StackedName name={job.customer.name} lineCount={Math.max(2, lineCount)} />
      ) : (
        <>
          <Text variant="caption" numberOfLines={nameLineCount} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {job.customer.name}
          </Text>
          <Row gap="xs">
            <Text color={tone} {...detailTextProps}>
              {getDetailText()}
            </Text>
            {job.recurrence?.status === "active" && <Icon name="repeat" size={13} color={tone} />}
          </Row>
          {detail === "all" && lineCount > 2 && (
            <Text color="secondaryText" {...detailTextProps}>
              {joinDetails(timeRange, job.address?.line)}
            </Text>
          )}
        </>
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
