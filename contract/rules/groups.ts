export const MAX_GROUP_NAME_CHARACTERS = 60;
export const MAX_GROUP_DESCRIPTION_CHARACTERS = 500;
/** Memberships and waiting requests together. */
export const MAX_GROUPS_PER_PERSON = 200;
export const MAX_REQUESTS_COUNTED = 100;
