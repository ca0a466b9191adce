import { SlugSheet } from "@/components/bookings/SlugSheet";
import { QrCodeImage } from "@/components/payments/QrCode";
import { ShareableText } from "@/components/settings/ShareableText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { getDevice } from "@/lib/device/device";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useBookingLinkQuery } from "@/lib/queries/bookings";

export function BookingSettingsScreen() {
  const linkQuery = useBookingLinkQuery();
  const slugSheet = useDisclosure();
  const title = t("bookings.settings.title");

  return (
    <QueryScreen title={title} query={linkQuery}>
      {({ slug, url, qrCode, embedSnippet }) => (
        <Screen
          title={title}
          actions={
            <IconButton
              icon="open-outline"
              label={t("bookings.settings.openForm")}
              onPress={() => getDevice().system.openUrl(url)}
            />
          }
        >
          <ScrollContent query={linkQuery}>
            <Section
              title={t("bookings.settings.link")}
              action={{ label: t("common.edit"), needsConnection: true, onPress: slugSheet.open }}
            >
              <Card>
                <ShareableText text={url} hint={t("bookings.settings.linkHint")} />
              </Card>
            </Section>
            <Section title={t("bookings.settings.qrCode")}>
              <Card>
                <Text color="secondaryText">{t("bookings.settings.qrCodeHint")}</Text>
                <QrCodeImage code={qrCode} />
              </Card>
            </Section>
            <Section title={t("bookings.settings.website")}>
              <Card>
                <ShareableText
                  text={embedSnippet}
                  variant="secondary"
                  hint={t("bookings.settings.snippetHint")}
                  copyLabel={t("bookings.settings.copySnippet")}
                />
              </Card>
            </Section>
          </ScrollContent>
          {slugSheet.isOpen && <SlugSheet slug={slug} onClose={slugSheet.close} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
