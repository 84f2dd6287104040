export const webRtc = {};
