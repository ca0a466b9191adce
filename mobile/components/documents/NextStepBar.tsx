import type { ComponentProps } from "react";

import { Button } from "@/components/ui/Button";
import { ActionBar } from "@/components/ui/Screen";

type Step = Pick<ComponentProps<typeof Button>, "label" | "icon" | "onPress" | "needsConnection">;

/** A document's next step and its alternative. Each needs a connection unless it says otherwise. */
export function NextStepBar({ primary, secondary }: { primary: Step; secondary?: Step | false }) {
  return (
    <ActionBar>
      {secondary && <Button fill needsConnection {...secondary} />}
      <Button fill needsConnection variant="primary" {...primary} />
    </ActionBar>
  );
}
