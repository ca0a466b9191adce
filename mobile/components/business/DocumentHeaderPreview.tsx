import { Image } from "expo-image";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import type { BusinessControl } from "@/components/business/businessForm";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { BRAND_PALETTE } from "@/lib/theme/brandPalette";
import { spacing } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

export function DocumentHeaderPreview({ control }: { control: BusinessControl }) {
  const styles = useStyles();
  const colors = useColors();
  const [name, phone, logo, brandColor] = useWatch({ control, name: ["name", "phone", "logo", "brandColor"] });
  const brandFill = { backgroundColor: brandColor };
  const brandText = { color: BRAND_PALETTE.find(({ color }) => color === brandColor)?.textColor ?? colors.onPanel };

  return (
    <View accessible aria-label={t("business.preview.label")} style={styles.document}>
      <Row gap="md" style={[styles.header, brandFill]}>
        {logo ? (
          <Image
            source={typeof logo === "string" ? logo : logo.uri}
            alt={t("business.fields.logo")}
            contentFit="contain"
            style={styles.logo}
          />
        ) : null}
        <Column fill>
          <Text variant="heading" style={brandText}>
            {name.trim() || t("business.preview.name")}
          </Text>
          {phone ? (
            <Text variant="secondary" style={brandText}>
              {phone}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row justify="space-between" style={styles.body}>
        <Text variant="rowTitle" color="onPaper">
          {t("business.preview.document")}
        </Text>
        <Text variant="caption" style={[styles.action, brandFill, brandText]}>
          {t("business.preview.action")}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  document: { backgroundColor: colors.paper, borderWidth: 1, borderColor: colors.divider },
  header: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  logo: { width: 44, height: 44, backgroundColor: colors.paper },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
