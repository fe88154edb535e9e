export { acceptSuggestions } from './acceptSuggestions';
export { runSmartOrganize, type OrganizeOutcome } from './runSmartOrganize';
export type { OrganizeRun, Suggestion } from './types';
