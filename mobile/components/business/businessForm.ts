import type { UseFormReturn } from "react-hook-form";
import * as z from "zod/mini";

import { optionalEmail, percentage, requiredText } from "@/components/forms/schemas";
import type { LocalFile } from "@/lib/device/files";

export const businessSchema = z.object({
  name: requiredText,
  /** A picked file, the URL of the stored logo, or null for none. */
  logo: z.custom<LocalFile | string | null>(),
  brandColor: z.string(),
  taxRatePct: percentage,
  country: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  phone: z.string(),
  email: optionalEmail,
  address: z.string(),
  taxNumber: z.string(),
  terms: z.string(),
  estimateValidDays: z.number(),
  invoiceDueDays: z.number(),
  enRouteTemplate: requiredText,
});

export type BusinessValues = z.input<typeof businessSchema>;
export type ValidBusinessValues = z.output<typeof businessSchema>;
export type BusinessForm = UseFormReturn<BusinessValues, unknown, ValidBusinessValues>;
export type BusinessControl = BusinessForm["control"];
