export const spacing = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 20, xxxl: 24 } as const;

export const radii = {
  badge: 6,
  tile: 10,
  input: 12,
  button: 14,
  card: 16,
  message: 18,
  summary: 20,
  sheet: 28,
  tabBar: 32,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 52,
  chip: 36,
  tile: 36,
  icon: 20,
  iconSmall: 16,
  tabBar: 64,
  tabBarBottomMargin: 24,
} as const;

export const lightShadows = {
  card: '0 2px 8px rgba(100,116,139,0.08), 0 0 0 1px rgba(31,41,55,0.04)',
  overlay: '0 6px 24px rgba(31,41,55,0.14)',
  accent: '0 4px 12px rgba(37,99,235,0.28)',
};

export const darkShadows: typeof lightShadows = {
  card: '0 0 0 1px rgba(255,255,255,0.06)',
  overlay: '0 8px 24px rgba(0,0,0,0.5), 0 0 0 1px rgba(255,255,255,0.16)',
  accent: '0 0 0 rgba(0,0,0,0)',
};
