export const ATTACHMENT_ERROR_MESSAGES = {
  TOO_MANY_ATTACHMENTS: "There's no room for more attachments. Remove one first.",
};
