import { divideHalfUp, RATE_SCALE, toScaledInteger } from "@/lib/domain/decimal";

export const MAX_QUANTITY = 10_000;

const RATE_UNIT = toScaledInteger("1", RATE_SCALE);

export interface PricedLine {
  qty: string;
  unitPriceMinor: number;
  taxable: boolean;
}

export interface Totals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

export function calculateLineTotal({ qty, unitPriceMinor }: Omit<PricedLine, "taxable">): number {
  return Number(divideHalfUp(toScaledInteger(qty, RATE_SCALE) * BigInt(unitPriceMinor), RATE_UNIT));
}

export function sumLineTotals(lines: PricedLine[]): number {
  return lines.reduce((sum, line) => sum + calculateLineTotal(line), 0);
}

/** Spreads `discountMinor` pro rata over taxable and untaxed lines, and rounds the tax once. */
export function calculateTotals(lines: PricedLine[], discountMinor: number, taxRatePct: string): Totals {
  const grossMinor = sumLineTotals(lines);
  if (discountMinor > grossMinor) {
    throw new RangeError(`discountMinor ${discountMinor} exceeds the sum of line totals, ${grossMinor}.`);
  }

  const subtotalMinor = grossMinor - discountMinor;
  const taxableGrossMinor = sumLineTotals(lines.filter((line) => line.taxable));
  const taxNumerator = BigInt(taxableGrossMinor) * BigInt(subtotalMinor) * toScaledInteger(taxRatePct, RATE_SCALE);
  const taxMinor = grossMinor === 0 ? 0 : Number(divideHalfUp(taxNumerator, BigInt(grossMinor) * 100n * RATE_UNIT));
  return { subtotalMinor, taxMinor, totalMinor: subtotalMinor + taxMinor };
}
