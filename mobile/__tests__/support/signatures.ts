import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { tap } from "./app";

export async function drawSignature() {
  await tap("Capture signature");
  const pad = await screen.findByLabelText("Signature pad");
  await fireEventAsync(pad, "layout", { nativeEvent: { layout: { width: 500, height: 250 } } });
  const touches = [10, 20, 30, 40].map((x) => ({ x, y: 50 }));
  await act(async () => fireGestureHandler(getByGestureTestId("signature-pad"), touches));
}
