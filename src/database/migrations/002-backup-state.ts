export const CREATE_BACKUP_STATE = ``;
