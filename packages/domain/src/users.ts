export const HANDLE_LENGTH = { min: 3, max: 20 } as const;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const FORMER_MEMBER_NAME = "Former member";
