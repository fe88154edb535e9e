import { useQuery } from '@tanstack/react-query';
import { getStorage } from '@/store/servicesStore';

/** The displayable URI of a stored image. Stored files never change, so it is resolved once. */
export function useFileUri(path: string): string | undefined {
  return useQuery({ queryKey: ['fileUri', path], queryFn: () => getStorage().files.getUri(path) })
    .data;
}
