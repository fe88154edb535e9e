import {
  AppText,
  Card,
  RowSummary,
  Screen,
  ScreenHeader,
  ScrollContent,
  type IconName,
} from '@/components/ui';
import { messages } from '@/i18n';

const { title, topics } = messages.settings.privacy;

const TOPIC_ICONS: [keyof typeof topics, IconName][] = [
  ['device', 'phone-portrait-outline'],
  ['recognition', 'hardware-chip-outline'],
  ['redaction', 'eye-off-outline'],
  ['network', 'cloud-offline-outline'],
  ['backup', 'archive-outline'],
];

export default function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        {TOPIC_ICONS.map(([topic, icon]) => (
          <Card key={topic}>
            <RowSummary icon={icon} title={topics[topic].title} />
            <AppText color="secondaryText">{topics[topic].description}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
