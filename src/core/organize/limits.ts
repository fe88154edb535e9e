export const MAX_TITLE_LENGTH = 120;
export const MAX_TAG_LENGTH = 30;
export const MAX_FOLDER_NAME_LENGTH = 40;
export const FREE_ORGANIZE_RUNS_PER_DAY = 3;
