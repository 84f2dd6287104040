import { useState } from 'react';
import { useMountEffect } from './useMountEffect';

/** Calls `load()` on mount and returns `{data, error, refresh}`, for `Loaded`. Nothing is cached. */
export function useLoadOnce(load) {
  const [result, setResult] = useState({});

  async function refresh() {
    try {
      setResult({ data: await load() });
    } catch (error) {
      setResult({ error });
    }
  }

  useMountEffect(refresh);
  return { ...result, refresh };
}
