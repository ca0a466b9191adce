import { zodResolver } from "@hookform/resolvers/zod";
import type { ComponentProps } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";

interface ValueSheetProps<T> extends Pick<ComponentProps<typeof TextField>, "label" | "hint" | "kind"> {
  title: string;
  initialText: string;
  schema: z.ZodMiniType<T, string>;
  onSubmit: (value: T) => unknown;
  onClose: () => void;
}

/** Edits one typed value. */
export function ValueSheet<T>({ title, initialText, schema, onSubmit, onClose, ...fieldProps }: ValueSheetProps<T>) {
  const form = useForm({ resolver: zodResolver(z.object({ value: schema })), defaultValues: { value: initialText } });
  return (
    <FormSheet title={title} form={form} onSubmit={({ value }) => onSubmit(value)} onClose={onClose}>
      <TextField control={form.control} name="value" inputProps={{ autoFocus: true }} {...fieldProps} />
    </FormSheet>
  );
}
