export const NOTE_ERROR_CODES = {
  pinNotSet: 'pin_not_set',
};
