export { extractReceiptFields } from './extractReceiptFields';
export { findIssueDate, type PrintedDate } from './findIssueDate';
