import { useState } from 'react';
import { AppText, ListRow, Sheet } from '@/components/ui';

interface LicenseRowProps {
  name: string;
  license: string;
  text: string;
}

export function LicenseRow({ name, license, text }: LicenseRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={name} description={license} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} subtitle={license} onClose={() => setIsOpen(false)}>
          <AppText variant="bodySmall" selectable>
            {text}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
