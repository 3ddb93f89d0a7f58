import { useEffect, useState } from 'react';

/** Returns the current time, and re-renders the caller on each whole second before or after `referenceTime`. */
export function useCurrentTime(referenceTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer = setTimeout(updateTime);
    function updateTime(): void {
      const time = Date.now();
      const elapsedInSecondMs = (((time - referenceTime) % 1000) + 1000) % 1000;
      setNow(time);
      timer = setTimeout(updateTime, 1000 - elapsedInSecondMs);
    }
    return () => clearTimeout(timer);
  }, [referenceTime]);
  return now;
}
