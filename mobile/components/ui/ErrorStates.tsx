import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { hasErrorCode } from "@/lib/api/errors";
import type { Action } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { describeError } from "@/lib/i18n/errors";

function TodayButton() {
  return <Button label={t("common.states.goToToday")} onPress={() => router.dismissTo("/")} />;
}

export function NotFoundState() {
  return (
    <EmptyState
      icon="help-outline"
      tone="neutral"
      title={t("common.states.notFoundTitle")}
      message={t("common.states.notFoundMessage")}
    >
      <TodayButton />
    </EmptyState>
  );
}

export function NotAllowedState() {
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t("common.states.notAllowedTitle")}
      message={t("common.states.notAllowedMessage")}
    >
      <TodayButton />
    </EmptyState>
  );
}

export function OfflineState() {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t("common.states.offlineTitle")}
      message={t("common.states.offlineMessage")}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: Action }) {
  if (hasErrorCode(error, "not_found")) return <NotFoundState />;
  if (hasErrorCode(error, "forbidden")) return <NotAllowedState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t("common.states.errorTitle")}
      message={describeError(error)}
    >
      <Button label={t("common.retry")} icon="refresh-outline" onPress={onRetry} />
    </EmptyState>
  );
}
