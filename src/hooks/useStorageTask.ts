import type { UseMutationOptions } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Progress, TaskOptions } from '@/core/task';
import type { AppStorage } from '@/services/storage';
import { useStorageMutation } from './useStorageMutation';

/** A long mutation with progress. It is aborted by `cancel` and when its component unmounts. */
export function useStorageTask<Result, Variables = void>(
  task: (storage: AppStorage, variables: Variables, options: TaskOptions) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Variables>, 'onSuccess' | 'onError'>,
) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useStorageMutation<Result, Variables>((storage, variables) => {
    setProgress(null);
    controllerRef.current = new AbortController();
    return task(storage, variables, {
      signal: controllerRef.current.signal,
      onProgress: setProgress,
    });
  }, options);

  return { ...mutation, progress, cancel: () => controllerRef.current?.abort() };
}
