import { MAX_PAGE_SIZE } from '../limits.js';

export const MAX_LINE_STEP_COUNT = 20;
/** One page holds all of a company's templates. */
export const MAX_TEMPLATE_COUNT = MAX_PAGE_SIZE;
