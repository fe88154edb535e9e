import { router } from 'expo-router';

export function openShare(scanIds: string[]): void {
  router.navigate({ pathname: '/share', params: { ids: scanIds.join(',') } });
}
