/** A browser cannot block screen capture. */
export const screenCapture = {
  blockCapture: async () => {},
  allowCapture: async () => {},
};
