export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const corners = { field: 12, tile: 16, button: 20, panel: 24, round: 999 } as const;

export const shadows = {
  panel: { boxShadow: '0 6px 18px rgba(155, 140, 245, 0.1)' },
  glow: { boxShadow: '0 8px 20px rgba(155, 140, 245, 0.35)' },
} as const;

export const MIN_TOUCH = 44;
