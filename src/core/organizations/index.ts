export * from './lineTraits';
export { repairMisreadings } from './repairMisreadings';
