import { createMoneyFormatter, type Currency } from "@/lib/domain/money";

const MAX_STEP_COUNT = 4;
const MAGNITUDES = [
  { divisor: 1e9, suffix: "B" },
  { divisor: 1e6, suffix: "M" },
  { divisor: 1e3, suffix: "k" },
];

export interface ChartAxis {
  minMinor: number;
  maxMinor: number;
  stepMinor: number;
}

/** Returns an axis that spans zero and `amountsMinor`. Its step is 1, 2 or 5 major units times a power of ten. */
export function buildAxis(amountsMinor: number[], currencyExponent: number): ChartAxis {
  const lowestMinor = Math.min(0, ...amountsMinor);
  const highestMinor = Math.max(0, ...amountsMinor);
  const minStepMinor = Math.max((highestMinor - lowestMinor) / MAX_STEP_COUNT, 10 ** currencyExponent);
  const powerOfTen = 10 ** Math.floor(Math.log10(minStepMinor));
  const stepMinor = powerOfTen * ([1, 2, 5].find((factor) => factor * powerOfTen >= minStepMinor) ?? 10);
  const minMinor = Math.floor(lowestMinor / stepMinor) * stepMinor;
  const maxMinor = Math.max(Math.ceil(highestMinor / stepMinor) * stepMinor, minMinor + stepMinor);
  return { minMinor, maxMinor, stepMinor };
}

/** Returns the bar from zero to `amountMinor`, in the units of `plotHeight`. */
export function measureBar({ minMinor, maxMinor }: ChartAxis, amountMinor: number, plotHeight: number) {
  const spanMinor = maxMinor - minMinor;
  return {
    bottom: ((Math.min(amountMinor, 0) - minMinor) * plotHeight) / spanMinor,
    height: (Math.abs(amountMinor) * plotHeight) / spanMinor,
  };
}

/** Returns labels such as "$6k", from the top tick down. Hermes on iOS lacks Intl's compact notation. */
export function listTickLabels({ minMinor, maxMinor, stepMinor }: ChartAxis, locale: string, currency: Currency) {
  const majorUnit = 10 ** currency.currencyExponent;
  const { divisor, suffix } = MAGNITUDES.find((magnitude) => stepMinor >= magnitude.divisor * majorUnit) ?? {
    divisor: 1,
    suffix: "",
  };
  const formatInteger = createMoneyFormatter(locale, { ...currency, currencyExponent: 0 });

  return Array.from({ length: (maxMinor - minMinor) / stepMinor + 1 }, (_, index) => {
    const value = (maxMinor - index * stepMinor) / majorUnit / divisor;
    return value === 0 ? formatInteger(0) : formatInteger(value).replace(/\d(?=\D*$)/, (digit) => digit + suffix);
  });
}
