import type { StatusTagProps } from '@/components/StatusTag';
import type { Publication } from '@/types';

export const STATUS_TAGS: Record<Publication['status'], StatusTagProps> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'clock-outline' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle-outline' },
};

/** Returns the tag that sums up `publications`, or null when all are sent. */
export function getUnsentStatusTag(publications: readonly Publication[]): StatusTagProps | null {
  const unsent =
    publications.find(({ status }) => status === 'pending') ?? publications.find(({ status }) => status === 'failed');
  return unsent ? STATUS_TAGS[unsent.status] : null;
}
