export const MAX_NOTE_LENGTH = 5000;
export const NOTE_PIN_LENGTH = 6;
