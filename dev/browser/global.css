@tailwind base;
@tailwind components;
@tailwind utilities;

/* A covered screen is `display: none`, where FlashList measures no height and mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}
#root [aria-hidden='true'][style*='display: none'],
#root [aria-hidden='true'][style*='display: none'] *,
#root [style*='z-index: -1'] > [aria-hidden='true'],
#root [style*='z-index: -1'] > [aria-hidden='true'] * {
  visibility: hidden !important;
}

/* Text inputs behave as on a phone: no focus ring of their own, and multi-line ones grow. */
input,
textarea {
  outline: none;
}
:where(input, textarea) {
  min-width: 0;
}
textarea {
  field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
