import { getZonedDate } from '@intray/rules/dates.js';
import { MINUTE_MS } from '@intray/rules/limits.js';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useCompany } from '../store/sessionStore';

/** Returns `now`, to the minute, and `today` in the company's zone. Tabs stay mounted overnight. */
export function useCompanyDate() {
  const { timeZone } = useCompany();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return { now, today: getZonedDate(now, timeZone) };
}
