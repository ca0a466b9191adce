import { type ReactNode, useEffect, useEffectEvent, useId } from "react";
import { BackHandler, Platform, Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { create } from "zustand";

import { createStyles } from "@/lib/theme/theme";

const useOverlayStack = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Props that hide a view from screen readers while any overlay but `ownOverlayId` is topmost. */
export function useLayerAccessibilityProps(ownOverlayId?: string): ViewProps {
  const isCovered = useOverlayStack(({ overlayIds }) => overlayIds.length > 0 && overlayIds.at(-1) !== ownOverlayId);
  return {
    // Without it, changing the props below would reparent the view's native children.
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
  };
}

interface OverlayProps {
  /** Runs on a tap on the backdrop, Android's back, and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Fills its parent with a backdrop, and centers `children` vertically over it. Paper's Modal is not used because,
 * on iOS, it splits its content's style between two views, which breaks `flex` and `maxWidth`.
 */
export function Overlay({ onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  const overlayId = useId();
  const accessibilityProps = useLayerAccessibilityProps(overlayId);

  useEffect(() => {
    const { setState } = useOverlayStack;
    setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () => setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) }));
  }, [overlayId]);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.overlay} onAccessibilityEscape={onDismiss} {...accessibilityProps}>
      <Pressable testID="backdrop" aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: "center" },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
}));
