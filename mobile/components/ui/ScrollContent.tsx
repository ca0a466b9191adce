import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { QueryState } from "@/components/ui/QueryBoundary";
import { RefreshFailure, useRefreshControl } from "@/components/ui/refresh";
import { FooterHeightContext } from "@/components/ui/Screen";
import { contentColumn, spacing } from "@/lib/theme/metrics";

interface ScrollContentProps {
  /** The query that the content shows. It enables pull to refresh and the notice of a failed refetch. */
  query?: QueryState<unknown>;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** The padded, scrolling body of a `Screen`. It keeps the focused input clear of the keyboard and the footer. */
export function ScrollContent({ query, gap = "md", children }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  const footerHeight = use(FooterHeightContext);
  const refreshControl = useRefreshControl();
  const paddingBottom = spacing.xl + (footerHeight > 0 ? 0 : insets.bottom);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={query && refreshControl}
      contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
    >
      {query && <RefreshFailure query={query} />}
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...contentColumn, flexGrow: 1, padding: spacing.lg } });
