export { suggestFiling } from './suggestFiling';
export type { Filing, FolderTopic, OrganizeContext, ScanContent, ScanKind } from './types';
