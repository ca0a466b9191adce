import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ToastHost } from "@/components/shell/ToastHost";
import { registerFooter, registerOpenSheet, showToast, useToast } from "@/lib/store/toast";
import { spacing } from "@/lib/theme/metrics";

function renderToast() {
  showToast("Saved");
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
  return screen.getByTestId("toast-host");
}

beforeEach(() => useToast.setState(useToast.getInitialState()));

test("a toast is at the top while a sheet is open", () => {
  registerOpenSheet();

  expect(renderToast()).toHaveStyle({ top: spacing.xs });
});

test("a toast leaves the top when the sheet closes", () => {
  const unregisterSheet = registerOpenSheet();

  unregisterSheet();

  expect(renderToast()).not.toHaveStyle({ top: spacing.xs });
});

test("a toast is above a tall footer", () => {
  registerFooter({ height: 130 });

  expect(renderToast()).toHaveStyle({ bottom: 130 + spacing.md });
});
