import { PillSwitch, SwitchRow } from '@/components/ui';
import { messages } from '@/i18n';
import type { SharePreferences } from '@/services/export/shareRequest';
import { setSharePreferences } from '@/store/shareStore';

type IdSheetFieldsProps = Pick<SharePreferences, 'format' | 'paper' | 'isIdOnOneSheet'>;

const { options } = messages.share;
const PAPER_OPTIONS = (['a4', 'letter'] as const).map((value) => ({
  value,
  label: options.papers[value],
}));

export function IdSheetFields({ format, paper, isIdOnOneSheet }: IdSheetFieldsProps) {
  return (
    <>
      <SwitchRow
        icon="id-card-outline"
        {...options.idOnOneSheet}
        value={isIdOnOneSheet[format]}
        onChange={(value) =>
          setSharePreferences({ isIdOnOneSheet: { ...isIdOnOneSheet, [format]: value } })
        }
      />
      {isIdOnOneSheet[format] && (
        <PillSwitch
          label={options.paper}
          options={PAPER_OPTIONS}
          value={paper}
          onChange={(value) => setSharePreferences({ paper: value })}
        />
      )}
    </>
  );
}
