import Ionicons from "@expo/vector-icons/Ionicons";
import { useController } from "react-hook-form";

import type { BusinessControl } from "@/components/business/businessForm";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/lib/i18n";
import { BRAND_PALETTE } from "@/lib/theme/brandPalette";
import { MIN_TOUCH_SIZE } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export function BrandColorField({ control }: { control: BusinessControl }) {
  const styles = useStyles();
  const { field } = useController({ control, name: "brandColor" });
  return (
    <FieldFrame label={t("business.fields.brandColor")}>
      <Row role="radiogroup" gap="xs" wrap>
        {BRAND_PALETTE.map(({ name, color, textColor }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`business.colors.${name}`)}
            aria-checked={color === field.value}
            style={[styles.swatch, { backgroundColor: color }]}
            onPress={() => field.onChange(color)}
          >
            {color === field.value && <Ionicons name="checkmark" size={24} color={textColor} aria-hidden />}
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  swatch: {
    flexBasis: "15%",
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.pressed,
  },
}));
