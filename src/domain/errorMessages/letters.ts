export const LETTER_ERROR_MESSAGES = {
  TITLE_REQUIRED: "Give your letter a title.",
  TITLE_TOO_LONG: "Keep the title to 80 characters.",
  BODY_TOO_LONG: "This letter is over 50,000 characters. Shorten it before you seal it.",
  UNLOCK_DATE_REQUIRED: "Choose the day this letter opens.",
  UNLOCK_DATE_NOT_IN_FUTURE: "That day has already come. Choose tomorrow or later.",
  UNLOCK_MOOD_REQUIRED: "Choose the mood that opens this letter.",
  GOAL_REQUIRED: "Name the goal that opens this letter.",
  GOAL_TOO_LONG: "Keep the goal to 200 characters.",
  LETTER_NOT_FOUND: "This letter is no longer here.",
  LETTER_NOT_EDITABLE: "This letter has been sealed, so it can’t be changed.",
  LETTER_NOT_UNLOCKED: "This letter isn’t ready to open yet.",
  GOAL_NOT_PENDING: "This letter isn’t waiting for a goal.",
};
