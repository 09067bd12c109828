export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, button: 14, card: 16, sheet: 28, round: 999 } as const;

export const layout = {
  touchTarget: 44,
  fieldHeight: 50,
  /** The window width from which screens use their desktop layout. */
  wideWindowWidth: 900,
  narrowContentWidth: 680,
  wideContentWidth: 1120,
  /** The bottom padding that lets a list scroll clear of a floating button. */
  floatingButtonClearance: 96,
} as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof typography;
