export const spacing = { xs: 4, sm: 8, md: 16, lg: 24 };

export const radius = {
  chip: 8,
  thumbnail: 12,
  control: 14,
  video: 16,
  card: 20,
  sheet: 24,
  pill: 999,
};

export const MIN_TARGET_SIZE = 48;
