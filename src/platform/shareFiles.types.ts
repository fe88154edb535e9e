import type { DeliveryOutcome, ExportFile } from '@/core/export';

/**
 * A browser opens its share sheet only shortly after a tap. When the export took longer than
 * that, `requestTap` asks for another one and resolves with false if the user declines.
 */
export type ShareFiles = (
  files: ExportFile[],
  requestTap: () => Promise<boolean>,
) => Promise<DeliveryOutcome>;
