export { extractCardFields } from './extractCardFields';
