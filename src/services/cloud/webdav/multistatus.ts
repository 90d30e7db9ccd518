import { XMLParser, XMLValidator } from "fast-xml-parser";
import { z } from "zod";

import { AppError } from "@/domain/errors";
import type { RemoteFile } from "@/platform/cloud/types";

// Servers choose their own prefixes (`D:`, `d:`, Apache's `lp1:`), so elements match by local name.
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => name === "response" || name === "propstat",
});

/** The parser returns an element without children as "". */
function buildElementSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((value) => (value === "" ? {} : value), z.object(shape));
}

const propertiesSchema = buildElementSchema({
  getcontentlength: z.string().optional(),
  resourcetype: buildElementSchema({ collection: z.unknown().optional() }).optional(),
});

const responseSchema = z.object({
  href: z.string(),
  propstat: z.array(z.object({ prop: propertiesSchema })).default([]),
});

const documentSchema = z.object({
  multistatus: buildElementSchema({ response: z.array(responseSchema).default([]) }),
});

/** Decodes only ASCII escapes. The app's own names need no others, and this cannot throw. */
function getLastSegment(href: string): string {
  return href.slice(href.lastIndexOf("/") + 1).replace(/%[0-7][\da-f]/gi, decodeURIComponent);
}

/** Returns the files in a PROPFIND response, without its collections. */
export function parseMultistatus(xml: string): RemoteFile[] {
  // The parser accepts truncated XML, which would hide files.
  const isWellFormed = XMLValidator.validate(xml) === true;
  const result = documentSchema.safeParse(isWellFormed ? parser.parse(xml) : null);
  if (!result.success) {
    throw new AppError("WEBDAV_UNSUPPORTED", "The PROPFIND body is not a multistatus document");
  }

  return result.data.multistatus.response.flatMap(({ href, propstat }) => {
    const name = getLastSegment(href);
    const properties = propstat.map(({ prop }) => prop);
    if (!name || properties.some(({ resourcetype }) => resourcetype?.collection !== undefined)) {
      return [];
    }
    const length = properties.map(({ getcontentlength }) => getcontentlength).find(Boolean);
    return [{ name, sizeBytes: length === undefined ? null : Number(length) }];
  });
}
