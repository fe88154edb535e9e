import { Button } from '@/components/ui';
import { isMultiPageMode } from '@/core/capture';
import type { CaptureFlow } from '@/hooks/useCaptureFlow';
import { messages } from '@/i18n';

interface FinishButtonProps {
  flow: CaptureFlow;
  disabled?: boolean;
}

/** Goes on to Review without another photo. Retakes and cards finish by themselves. */
export function FinishButton({ flow, disabled }: FinishButtonProps) {
  if (flow.isRetake) return null;
  if (flow.side === 'back') {
    const label = messages.capture.skipBack.action;
    return (
      <Button label={label} variant="neutral" disabled={disabled} onPress={flow.skipBackSide} />
    );
  }
  if (!isMultiPageMode(flow.draft.mode)) return null;
  return (
    <Button
      label={messages.common.done}
      disabled={disabled || flow.pageCount === 0}
      onPress={flow.finish}
    />
  );
}
