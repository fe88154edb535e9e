import { listWatermarkTemplates } from '@/services/export/watermarkTemplates';
import { useStorageQuery } from './useStorageQuery';

export function useWatermarkTemplates() {
  return useStorageQuery(['watermarkTemplates'], listWatermarkTemplates);
}
