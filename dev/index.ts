import { openDatabaseAsync } from 'expo-sqlite';
import { recognitionEngines } from '@modules/recognition';
import { getEntitlement } from '@/db/entitlement';
import { start } from '@/start';
import { getStorage } from '@/store/servicesStore';
import { createLocalBilling } from './billing/localBilling';
import { placeholderAdSlot } from './placeholderAdSlot';
import { SampleScansSection } from './samples/SampleScansSection';

start({
  recognitionEngines,
  billing: createLocalBilling(
    () => openDatabaseAsync('local-billing.db'),
    async () => (await getEntitlement(getStorage().database)).installId,
  ),
  adSlot: placeholderAdSlot,
  ExtraSettingsSection: SampleScansSection,
});
