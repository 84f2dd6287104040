export const omitKeys = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));

export const isSameJson = (first, second) => JSON.stringify(first) === JSON.stringify(second);
