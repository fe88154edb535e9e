import { PillSwitch, SwitchRow } from '@/components/ui';
import { messages } from '@/i18n';
import { formatFileSize } from '@/i18n/format';
import { setSharePreferences } from '@/store/shareStore';

interface SizeLimitFieldProps {
  maxByteCount: number | null;
}

const SIZE_LIMITS = [500_000, 1_000_000, 2_000_000, 5_000_000];
const INITIAL_SIZE_LIMIT = 2_000_000;

export function SizeLimitField({ maxByteCount }: SizeLimitFieldProps) {
  const { sizeLimit } = messages.share.options;
  return (
    <>
      <SwitchRow
        icon="contract-outline"
        title={sizeLimit.title}
        description={sizeLimit.description}
        value={maxByteCount !== null}
        onChange={(isOn) => setSharePreferences({ maxByteCount: isOn ? INITIAL_SIZE_LIMIT : null })}
      />
      {maxByteCount !== null && (
        <PillSwitch
          label={sizeLimit.label}
          options={SIZE_LIMITS.map((value) => ({ value, label: formatFileSize(value) }))}
          value={maxByteCount}
          onChange={(value) => setSharePreferences({ maxByteCount: value })}
        />
      )}
    </>
  );
}
