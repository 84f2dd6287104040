// Tailwind finds classes by scanning source text, so each one is spelled out.

export const TEXT_TONE_CLASSES = {
  title: 'text-title dark:text-title-dark',
  label: 'text-label dark:text-label-dark',
  secondary: 'text-secondary dark:text-secondary-dark',
  action: 'text-action dark:text-action-dark',
  brand: 'text-brand dark:text-brand-dark',
  good: 'text-good dark:text-good-dark',
  warning: 'text-warning dark:text-warning-dark',
  danger: 'text-danger dark:text-danger-dark',
  inverse: 'text-inverse',
};

export const TILE_TONE_CLASSES = {
  secondary: 'bg-secondary/10 dark:bg-secondary-dark/15',
  action: 'bg-action/10 dark:bg-action-dark/15',
  brand: 'bg-brand/10 dark:bg-brand-dark/15',
  good: 'bg-good/10 dark:bg-good-dark/15',
  warning: 'bg-warning/10 dark:bg-warning-dark/15',
  danger: 'bg-danger/10 dark:bg-danger-dark/15',
  inverse: 'bg-inverse/20',
};

/** Backgrounds for inverse text, the same in light and dark. */
export const SOLID_TONE_CLASSES = {
  secondary: 'bg-secondary',
  action: 'bg-action',
  brand: 'bg-brand',
  good: 'bg-good',
  warning: 'bg-warning',
  danger: 'bg-danger',
};

export const PILL_TONE_CLASSES = {
  secondary: { surface: 'bg-inset dark:bg-inset-dark', text: TEXT_TONE_CLASSES.label },
  action: { surface: 'bg-blue-100 dark:bg-blue-900/30', text: 'text-blue-700 dark:text-blue-400' },
  brand: {
    surface: 'bg-indigo-100 dark:bg-indigo-900/30',
    text: 'text-indigo-700 dark:text-indigo-400',
  },
  good: {
    surface: 'bg-emerald-100 dark:bg-emerald-900/30',
    text: 'text-emerald-700 dark:text-emerald-400',
  },
  warning: {
    surface: 'bg-amber-100 dark:bg-amber-900/30',
    text: 'text-amber-700 dark:text-amber-400',
  },
  danger: { surface: 'bg-red-100 dark:bg-red-900/30', text: 'text-red-700 dark:text-red-400' },
};
