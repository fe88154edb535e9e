import { start } from '@/start';
import { recognitionEngines } from '@modules/recognition';
import { placeholderAdSlot } from '../../dev/placeholderAdSlot';
import { createStandInBilling } from '../standIns/billing';

// Browser tests provide `getBillingState` through Playwright's exposeFunction.
start({
  recognitionEngines,
  billing: createStandInBilling(() => window.getBillingState()),
  adSlot: placeholderAdSlot,
});
