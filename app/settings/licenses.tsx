import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { LicenseRow } from '@/components/settings/LicenseRow';
import { QueryView, Screen, ScreenHeader, ScrollContent, SectionLabel } from '@/components/ui';
import { messages } from '@/i18n';

const SECTIONS = ['models', 'libraries'] as const;

export default function LicensesScreen() {
  const text = messages.settings.licenses;
  const licensesQuery = useQuery({
    queryKey: ['licenses'],
    queryFn: () => import('@assets/licenses.json'),
  });
  return (
    <Screen>
      <ScreenHeader title={text.title} />
      <ScrollContent>
        <QueryView query={licensesQuery}>
          {(licenses) =>
            SECTIONS.map((section) => (
              <Fragment key={section}>
                <SectionLabel>{text[section]}</SectionLabel>
                {licenses[section].map((entry) => (
                  <LicenseRow key={entry.name} {...entry} />
                ))}
              </Fragment>
            ))
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
