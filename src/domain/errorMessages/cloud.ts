export const CLOUD_ERROR_MESSAGES = {
  WEBDAV_URL_INVALID: "Enter the WebDAV address that your service gives you.",
  WEBDAV_URL_HAS_LOGIN: "Leave the username and password out of the address. Enter them below.",
  WEBDAV_URL_INSECURE:
    "Use an address that starts with https://. Plain http:// is only for a server at home.",
  WEBDAV_USERNAME_REQUIRED: "Enter your username.",
  WEBDAV_USERNAME_INVALID: "A username can’t contain a colon.",
  WEBDAV_PASSWORD_REQUIRED: "Enter your password.",
  WEBDAV_PASSWORD_TOO_LONG: "This password is over 500 characters. Check what you pasted.",
  WEBDAV_PASSWORD_UNAVAILABLE:
    "The saved password couldn’t be read. Enter it again in the server details.",
  WEBDAV_AUTHENTICATION_FAILED:
    "Authentication failed. Check your username and password. Some services need an app password.",
  WEBDAV_DIGEST_ONLY:
    "This server only accepts Digest sign-in. Turn on Basic sign-in in its settings.",
  WEBDAV_FORBIDDEN: "This account isn’t allowed to save files there. Check its permissions.",
  WEBDAV_NOT_FOUND: "The server has no folder at this address. Check the address.",
  WEBDAV_TOO_LARGE:
    "The server refused a file this large. Raise its upload limit to at least 70 MB.",
  WEBDAV_RATE_LIMITED: "The server is getting too many requests. Try again in a while.",
  WEBDAV_STORAGE_FULL: "The server is out of space. Free some up, then try again.",
  WEBDAV_REDIRECT:
    "The server points to another address. To keep your password safe, enter that address instead.",
  WEBDAV_CERTIFICATE: "This phone doesn’t trust the server’s certificate, so nothing was sent.",
  WEBDAV_TIMEOUT: "The server took too long to answer. Try again later.",
  WEBDAV_OFFLINE: "You’re offline. Connect to the internet, then try again.",
  WEBDAV_UNREACHABLE: "The server couldn’t be reached. Check the address and your connection.",
  WEBDAV_LOGIN_PAGE:
    "This address opens a web page, such as a sign-in page. Use your service’s WebDAV address.",
  WEBDAV_UNSUPPORTED: "This address doesn’t answer like a WebDAV folder. Check the address.",
  WEBDAV_SERVER_ERROR: "The server had a problem. Try again later.",

  ICLOUD_SIGNED_OUT: "Sign in to iCloud and turn on iCloud Drive in Settings, then try again.",
  ICLOUD_FAILED:
    "iCloud Drive couldn’t be used. Check that it’s on for Dear Later and that there is free space.",
  ICLOUD_NOT_DOWNLOADED: "iCloud hasn’t finished downloading this backup. Try again later.",
  DIRECTORY_UNAVAILABLE: "Dear Later can no longer open your backup folder. Choose it again.",
  DIRECTORY_FAILED: "Your backup folder couldn’t be used. Check its free space, then try again.",

  UPLOAD_INCOMPLETE: "The backup didn’t arrive in full. Your earlier backups are untouched.",
  DOWNLOAD_INCOMPLETE: "The backup didn’t download in full. Nothing was changed. Try again.",
  VERSION_EXISTS: "A backup from this very moment is already there. Try again in a few seconds.",
  VERSION_NOT_FOUND: "This backup is no longer there. Choose another one.",
  TARGET_NOT_CONNECTED: "Connect this backup location first.",
  ENCRYPTION_NOT_CHOSEN: "Choose whether to encrypt your backups first.",
  RECOVERY_KEY_UNAVAILABLE:
    "Your recovery key couldn’t be read, so nothing was uploaded. Check Encryption in Backup.",
  JOURNAL_EMPTY: "There’s nothing to back up yet. Write a letter or check in first.",
};
