export const ATTACHMENT_ERROR_MESSAGES = {
  TOO_MANY_ATTACHMENTS: "There’s no room for more attachments. Remove one first.",
  ATTACHMENT_REQUIRES_MEMBERSHIP: "Audio, video and files can be added to letters by members.",
  VIDEO_TOO_LARGE: "This video is over 200 MB. Choose a shorter one.",
  FILE_TOO_LARGE: "This file is over 200 MB. Choose a smaller one.",
  PHOTO_UNREADABLE: "The picture couldn’t be read. Try a different one.",
  ATTACHMENT_UNREADABLE: "That couldn’t be opened. If it’s stored online, download it first.",
  ATTACHMENT_COPY_FAILED: "That couldn’t be copied, so it wasn’t added. Please try again.",
  ATTACHMENT_MISSING: "This attachment is no longer on your phone.",
  CAMERA_DENIED: "Dear Later can’t use the camera. You can allow it in your phone’s settings.",
  CAMERA_UNAVAILABLE: "The camera couldn’t be opened.",
  MICROPHONE_DENIED:
    "Dear Later can’t use the microphone. You can allow it in your phone’s settings.",
  PHOTO_LIBRARY_DENIED:
    "Dear Later can’t add to your photos. You can allow it in your phone’s settings.",
  PHOTO_LIBRARY_SAVE_FAILED: "This couldn’t be saved to your photos. Try Share instead.",
  RECORDING_UNAVAILABLE: "Recording couldn’t start. Another app may be using the microphone.",
  RECORDING_FAILED: "Nothing was recorded. Please try again.",
  PLAYBACK_FAILED: "This can’t be played here. You can still share it with another app.",
};
