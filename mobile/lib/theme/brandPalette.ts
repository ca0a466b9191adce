/** The brand colors that a business picks from, each with a text color of sufficient contrast. */
export const BRAND_PALETTE = [
  { name: "navy", color: "#0F2A42", textColor: "#FFFFFF" },
  { name: "blue", color: "#1D4ED8", textColor: "#FFFFFF" },
  { name: "teal", color: "#0E7490", textColor: "#FFFFFF" },
  { name: "green", color: "#166A4C", textColor: "#FFFFFF" },
  { name: "lime", color: "#84CC16", textColor: "#000000" },
  { name: "yellow", color: "#FACC15", textColor: "#000000" },
  { name: "orange", color: "#C2410C", textColor: "#FFFFFF" },
  { name: "red", color: "#B91C1C", textColor: "#FFFFFF" },
  { name: "pink", color: "#BE185D", textColor: "#FFFFFF" },
  { name: "purple", color: "#6D28D9", textColor: "#FFFFFF" },
  { name: "brown", color: "#78350F", textColor: "#FFFFFF" },
  { name: "black", color: "#18181B", textColor: "#FFFFFF" },
] as const;
