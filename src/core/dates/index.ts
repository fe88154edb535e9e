export type { CalendarDate } from './calendar';
export { findDates, type DateMatch } from './findDates';
