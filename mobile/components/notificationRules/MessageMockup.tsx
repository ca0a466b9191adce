import { View } from "react-native";

import { BrandMark } from "@/components/ui/BrandMark";
import { Card, RowGroup } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { Channel, MessagePreview } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

function SmsMockup({ body, segmentCount }: MessagePreview) {
  const styles = useStyles();
  return (
    <Card>
      <Text style={styles.bubble}>{body}</Text>
      {segmentCount !== null && (
        <Text variant="label" color={segmentCount > 1 ? "warning" : "secondaryText"} aria-live="polite">
          {t("settings.rules.segmentCount", { count: segmentCount })}
        </Text>
      )}
    </Card>
  );
}

function EmailMockup({ subject, body, actionLabel }: MessagePreview) {
  const styles = useStyles();
  const { name, brandColor, brandTextColor } = useAccount().business;
  const brandStyle = { backgroundColor: brandColor, color: brandTextColor };
  return (
    <View style={styles.email}>
      <Text variant="heading" style={[styles.brandBlock, brandStyle]}>
        {name}
      </Text>
      <Column gap="md" align="flex-start" style={styles.emailBody}>
        <Text variant="rowTitle" color="onPaper">
          {subject}
        </Text>
        <Text color="onPaper">{body}</Text>
        {actionLabel ? (
          <Text variant="label" style={[styles.brandBlock, brandStyle]}>
            {actionLabel}
          </Text>
        ) : null}
      </Column>
    </View>
  );
}

function PushMockup({ subject, body }: MessagePreview) {
  return (
    <RowGroup>
      <ListRow title={subject} subtitle={body} leading={<BrandMark size={36} />} />
    </RowGroup>
  );
}

const MOCKUPS = { sms: SmsMockup, email: EmailMockup, push: PushMockup };

/** Draws `preview` as its recipient sees it on `channel`. */
export function MessageMockup({ channel, preview }: { channel: Channel; preview: MessagePreview }) {
  const Mockup = MOCKUPS[channel];
  return <Mockup {...preview} />;
}

const useStyles = createStyles((colors) => ({
  bubble: { alignSelf: "flex-start", maxWidth: "90%", padding: spacing.md, backgroundColor: colors.neutralTint },
  email: { backgroundColor: colors.paper, borderWidth: 1, borderColor: colors.divider },
  emailBody: { padding: spacing.lg },
  brandBlock: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
