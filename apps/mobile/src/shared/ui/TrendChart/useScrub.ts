import { useEffect, useState } from 'react';

/** Long enough to read what a finger was covering. */
const LINGER_MS = 1500;

export interface Pointer {
  x: number;
  lifted?: boolean;
}

export function useScrub() {
  const [pointer, onPoint] = useState<Pointer>();

  useEffect(() => {
    if (!pointer?.lifted) return undefined;
    const timer = setTimeout(() => onPoint(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [pointer]);

  return { x: pointer?.x, onPoint };
}
