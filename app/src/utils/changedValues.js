import { isSameJson } from './objects';

/** Returns only the edited `values`, so that a save never reverts another administrator's change. */
export const pickChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isSameJson(value, initialValues[name])),
  );
