import { useQuery } from '@tanstack/react-query';
import { deviceLock } from '@/platform/deviceLock';
import { useAppStateListener } from './useAppStateListener';

/** Undefined until known. Checked again on return, since the user may have set a passcode. */
export function useIsLockAvailable(): boolean | undefined {
  const { data, refetch } = useQuery({
    queryKey: ['lockAvailability'],
    queryFn: deviceLock.isAvailable,
  });
  useAppStateListener('active', refetch);
  return data;
}
