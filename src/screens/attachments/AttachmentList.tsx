import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { AttachmentFile } from "@/domain/attachment";

import { ExportIconButtons } from "./ExportButtons";

export function AttachmentList({ attachments }: { attachments: AttachmentFile[] }) {
  return attachments
    .filter((file) => file.type !== "photo")
    .map((file) => (
      <Card key={file.id}>
        <AppText>{file.fileName}</AppText>
        <ExportIconButtons file={file} title={file.fileName} />
      </Card>
    ));
}
