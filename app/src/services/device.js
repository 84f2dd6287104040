let currentDevice;

/** Registers the adapters that the entry point built. */
export function setDevice(device) {
  currentDevice = device;
}

export const getDevice = () => currentDevice;
