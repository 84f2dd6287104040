/** How far text follows the system's size. iOS goes past 300%; WCAG asks for 200%. */
export const MAX_FONT_SCALE = 2;

/** For labels side by side, such as tabs and buttons, where a larger word would break in two. */
export const MAX_LABEL_FONT_SCALE = 1.2;
