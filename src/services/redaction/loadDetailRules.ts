/** The detection rules and their vocabularies are large, so they are not loaded at launch. */
export function loadDetailRules() {
  return import('@/core/details');
}
