import { useQuery } from '@tanstack/react-query';
import type { RedactionStyle } from '@/core/model';
import {
  getCurrentRedactedPath,
  getSourceSignature,
  prepareRedactedPages,
  type RedactionPage,
} from '@/services/redaction';
import { getStorage } from '@/store/servicesStore';

/**
 * The current redacted file of `page`; null until it is rendered. The render commits, which reloads
 * `page` with its new file. Nothing is rendered while `style` is null.
 */
export function useRedactedPath(page: RedactionPage, style: RedactionStyle | null) {
  const path = style && getCurrentRedactedPath(page, style);
  const { error, refetch } = useQuery({
    queryKey: ['redactedPage', style && getSourceSignature(page, style), path],
    queryFn: ({ signal }) =>
      prepareRedactedPages(getStorage(), page.scanId, { pageIds: [page.id], signal }),
    enabled: style !== null && path === null,
  });
  return { path, error, retry: refetch };
}
