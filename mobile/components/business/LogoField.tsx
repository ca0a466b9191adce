import { useController } from "react-hook-form";

import type { BusinessControl } from "@/components/business/businessForm";
import { FieldFrame } from "@/components/forms/FieldFrame";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { getDevice } from "@/lib/device/device";
import type { ImageEncoding, SourceImage } from "@/lib/device/images";
import { t } from "@/lib/i18n";

const LOGO_ENCODING: ImageEncoding = { format: "png", maxSidePixels: 400 };

export function LogoField({ control }: { control: BusinessControl }) {
  const { field } = useController({ control, name: "logo" });
  const { images } = getDevice();

  async function setLogo([image]: SourceImage[]) {
    if (image) field.onChange(await images.resize(image, LOGO_ENCODING));
  }

  return (
    <FieldFrame
      label={t("business.fields.logo")}
      isOptional
      labelAction={field.value !== null && { label: t("common.remove"), onPress: () => field.onChange(null) }}
    >
      <Row gap="sm" wrap>
        <Button
          fill
          label={t("business.logo.camera")}
          icon="camera-outline"
          variant="subtle"
          onPress={() => images.pickFromCamera().then(setLogo)}
        />
        <Button
          fill
          label={t("business.logo.gallery")}
          icon="image-outline"
          variant="subtle"
          onPress={() => images.pickFromGallery(1).then(setLogo)}
        />
      </Row>
    </FieldFrame>
  );
}
