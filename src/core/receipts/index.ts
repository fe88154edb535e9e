export { extractReceiptFields } from './extractReceiptFields';
