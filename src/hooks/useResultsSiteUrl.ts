import { getResultsSiteUrl } from '@/store/publishing/resultsSite';

import { useAppState } from './useAppState';
import { useRuntime } from './useRuntime';

export function useResultsSiteUrl(): string {
  const runtime = useRuntime();
  return useAppState(() => getResultsSiteUrl(runtime));
}
