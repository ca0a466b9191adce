const brandColors = {
  panel: "#0F2A42",
  onPanel: "#FFFFFF",
  onPanelSecondary: "#B9C6D3",
  onPanelDanger: "#F98A80",
  panelTrack: "#334B61",
  primary: "#D4A843",
  onPrimary: "#0F2A42",
  /** Signatures, logos and documents keep a white ground in both schemes. */
  paper: "#FFFFFF",
  onPaper: "#1F2937",
  backdrop: "rgba(0, 0, 0, 0.55)",
  pressed: "rgba(128, 128, 128, 0.22)",
};

export const lightColors = {
  ...brandColors,
  background: "#F3F4F6",
  surface: "#FFFFFF",
  text: "#1F2937",
  secondaryText: "#566070",
  divider: "#E5E7EB",
  outline: "#868E9B",
  emphasis: "#0F2A42",
  accent: "#80600F",
  accentTint: "#FBF3DF",
  success: "#166534",
  successTint: "#DCF5E4",
  info: "#1D4ED8",
  infoTint: "#E1EAFD",
  warning: "#92400E",
  warningTint: "#FDEFD3",
  active: "#5B21B6",
  activeTint: "#EDE7FB",
  danger: "#B42318",
  dangerTint: "#FDE7E5",
  neutral: "#475569",
  neutralTint: "#E8EBEF",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: "#0A0A0A",
  surface: "#161616",
  text: "#E5E7EB",
  secondaryText: "#A1A1AA",
  divider: "#2A2A2A",
  outline: "#71717A",
  emphasis: "#B9C6D3",
  accent: "#E0B84F",
  accentTint: "#2B2410",
  success: "#4ADE80",
  successTint: "#12291B",
  info: "#93B4FF",
  infoTint: "#15213D",
  warning: "#FBBF24",
  warningTint: "#33260A",
  active: "#C4B5FD",
  activeTint: "#261C45",
  danger: "#F98A80",
  dangerTint: "#3A1714",
  neutral: "#C3C8D0",
  neutralTint: "#26282C",
};

/** Each tone names a text color, and `${tone}Tint` its background. */
export const TONES = ["accent", "success", "info", "warning", "active", "danger", "neutral"] as const;
export type Tone = (typeof TONES)[number];
