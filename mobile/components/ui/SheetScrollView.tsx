import { useEffect, useRef } from "react";
import { ScrollView, type ScrollViewProps, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

import { spacing } from "@/lib/theme/metrics";

/**
 * Scrolls to the focused input after the keyboard has shrunk the sheet, which iOS does not do by itself.
 * KeyboardAwareScrollView does not fit here: it assumes that its own frame stays still.
 */
export function SheetScrollView(props: Pick<ScrollViewProps, "contentContainerStyle" | "children">) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetYRef = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      // An input in a web view cannot be measured. The only one is the card form, at the end of its sheet.
      if (!input) return scrollView?.scrollToEnd();

      scrollView?.getNativeScrollRef()?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
        input.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
          const overflowHeight = inputY + inputHeight + spacing.xl - (viewportY + viewportHeight);
          if (overflowHeight > 0) scrollView.scrollTo({ y: offsetYRef.current + overflowHeight });
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => (offsetYRef.current = event.nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
