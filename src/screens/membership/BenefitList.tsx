import { Icon, type IconName } from "@/components/Icon";
import { RowGroup } from "@/components/RowGroup";
import { SettingsRow } from "@/components/SettingsRow";
import {
  MAX_ATTACHMENT_BYTES,
  MAX_MEMBER_ATTACHMENT_COUNT,
  MAX_PHOTO_COUNT,
  MAX_RECORDING_SECONDS,
} from "@/domain/limits";
import { formatByteSize } from "@/domain/text";

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: "mic-outline",
    title: "Your voice",
    detail: `Record up to ${MAX_RECORDING_SECONDS / 60} minutes`,
  },
  {
    icon: "videocam-outline",
    title: "Videos and files",
    detail: `Up to ${formatByteSize(MAX_ATTACHMENT_BYTES)} each`,
  },
  {
    icon: "albums-outline",
    title: `${MAX_MEMBER_ATTACHMENT_COUNT} attachments a letter`,
    detail: `The free plan has ${MAX_PHOTO_COUNT} photos`,
  },
];

export function BenefitList({ isMember }: { isMember: boolean }) {
  return (
    <RowGroup>
      {BENEFITS.map(({ icon, title, detail }) => (
        <SettingsRow
          key={icon}
          icon={icon}
          title={title}
          status={detail}
          trailing={isMember && <Icon name="checkmark-circle" size={22} color="success" />}
        />
      ))}
    </RowGroup>
  );
}
