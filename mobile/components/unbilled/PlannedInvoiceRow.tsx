import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Checkbox } from "@/components/ui/Checkbox";
import { Column, Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { sumBalances } from "@/components/unbilled/plannedInvoices";
import type { PlannedInvoice } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { spacing } from "@/lib/theme/metrics";

interface PlannedInvoiceRowProps {
  plan: PlannedInvoice;
  isIncluded: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function PlannedInvoiceRow({ plan, isIncluded, onToggle, onOpen }: PlannedInvoiceRowProps) {
  const { customer, jobs, channel, paidMinor, problem } = plan;
  const { formatMoney } = useFormatters();
  const color = isIncluded ? "text" : "secondaryText";
  const delivery =
    channel && !problem && t("billing.unbilled.byChannel", { channel: t(`messages.channels.${channel}`) });
  return (
    <Row align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={t("billing.unbilled.include", { name: customer.name })}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Checkbox isChecked={isIncluded} />
      </Touchable>
      <Column fill>
        <ListRow
          title={customer.name}
          titleColor={color}
          subtitle={joinDetails(
            t("billing.unbilled.jobCount", { count: jobs.length }),
            paidMinor > 0 && t("billing.unbilled.afterDeposit"),
            isIncluded ? delivery : t("billing.unbilled.leftOut"),
          )}
          trailing={
            <>
              <Text variant="rowAmount" color={color}>
                {formatMoney(sumBalances([plan]))}
              </Text>
              {problem && <Badge label={t(`billing.unbilled.problems.${problem}.badge`)} tone="warning" />}
            </>
          }
          onPress={onOpen}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { justifyContent: "center", paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
