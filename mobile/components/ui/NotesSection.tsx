import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

/** Read-only free text. Renders nothing if `text` is empty. */
export function NotesSection({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
