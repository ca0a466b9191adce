import { setStringAsync } from "expo-clipboard";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { getDevice } from "@/lib/device/device";
import { t } from "@/lib/i18n";
import { showToast } from "@/lib/store/toast";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";
import type { TextVariant } from "@/lib/theme/typography";

interface ShareableTextProps {
  text: string;
  hint: string;
  copyLabel?: string;
  variant?: TextVariant;
}

/** A link or a snippet, with buttons that copy and share it. */
export function ShareableText({
  text,
  hint,
  copyLabel = t("settings.link.copy"),
  variant = "rowTitle",
}: ShareableTextProps) {
  const styles = useStyles();

  async function copyText() {
    await setStringAsync(text);
    showToast(t("settings.link.copied"));
  }

  return (
    <Column gap="md">
      <Text color="secondaryText">{hint}</Text>
      <Text variant={variant} color="text" selectable style={styles.text}>
        {text}
      </Text>
      <Row gap="sm" wrap>
        <Button fill label={copyLabel} icon="copy-outline" onPress={copyText} />
        <Button
          fill
          label={t("settings.link.share")}
          icon="share-outline"
          onPress={() => getDevice().system.shareText(text)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({ text: { padding: spacing.md, backgroundColor: colors.background } }));
