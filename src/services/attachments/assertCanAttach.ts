import type { AttachmentType } from "@/domain/attachment";
import { type AttachmentForm, getRemainingCount } from "@/domain/attachmentLimits";
import { AppError } from "@/domain/errors";

import type { ServiceContext } from "../context";
import { isMember } from "../membership/isMember";
import { assertFreeSpace } from "../storage/freeSpace";

/** Throws unless `form` accepts a file of `type`. Returns how many more files it accepts. */
export async function assertCanAttach(
  context: ServiceContext,
  form: AttachmentForm,
  type: AttachmentType,
): Promise<number> {
  const hasMembership = await isMember(context);
  if (type !== "photo" && !(hasMembership && form.ownerType === "letter")) {
    throw new AppError(
      "ATTACHMENT_REQUIRES_MEMBERSHIP",
      `type ${type} is refused for ownerType ${form.ownerType} with isMember ${hasMembership}`,
    );
  }

  const remainingCount = getRemainingCount(form, hasMembership);
  if (remainingCount === 0) {
    throw new AppError(
      "TOO_MANY_ATTACHMENTS",
      `attachment count ${form.attachments.length} is the limit for ownerType ${form.ownerType} with isMember ${hasMembership}`,
    );
  }
  await assertFreeSpace(context);
  return remainingCount;
}
