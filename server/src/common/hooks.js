/**
 * Calls `hookName(context, ...args)` on every feature that defines it, in order, and returns the
 * results. Hooks let a feature react to another without an import in the wrong direction.
 */
export async function runFeatureHooks(context, hookName, ...args) {
  const results = [];
  for (const feature of context.features) {
    if (feature[hookName]) results.push(await feature[hookName](context, ...args));
  }
  return results;
}
