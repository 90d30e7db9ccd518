/** The name of every entry in the secure store. Delete-all removes each of them. */
export const SECRET_KEYS = {
  webdavPassword: "webdav-password",
  recoveryKey: "recovery-key",
} as const;

export type SecretKey = (typeof SECRET_KEYS)[keyof typeof SECRET_KEYS];
