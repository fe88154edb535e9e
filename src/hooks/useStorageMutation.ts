import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { AppStorage } from '@/services/storage';
import { getStorage } from '@/store/servicesStore';
import { showErrorToast } from '@/store/toastStore';

/** Writes to storage. A failure is shown as a toast unless `onError` is given. */
export function useStorageMutation<Result, Variables = void>(
  mutation: (storage: AppStorage, variables: Variables) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Variables>, 'onSuccess' | 'onError'>,
) {
  return useMutation<Result, Error, Variables>({
    mutationFn: (variables) => mutation(getStorage(), variables),
    onError: showErrorToast,
    ...options,
  });
}
