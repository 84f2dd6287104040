export const MAX_LINE_STEP_COUNT = 20;
