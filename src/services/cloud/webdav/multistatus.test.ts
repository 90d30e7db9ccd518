import { parseMultistatus } from "./multistatus";

function buildDocument(href: string, properties: string): string {
  return `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:" xmlns:lp1="DAV:"><d:response>
    <d:href>${href}</d:href>
    <d:propstat><d:prop><d:getcontentlength/></d:prop><d:status>HTTP/1.1 404</d:status></d:propstat>
    <d:propstat><d:prop>${properties}</d:prop></d:propstat>
  </d:response></d:multistatus>`;
}

test.each(["me@home.zip", "/dav/me%40home.zip", "https://other.example.com/dav/100%/me@home.zip"])(
  "takes the last segment of the href %s",
  (href) => {
    const xml = buildDocument(href, "<lp1:getcontentlength>12</lp1:getcontentlength>");

    expect(parseMultistatus(xml)).toEqual([{ name: "me@home.zip", sizeBytes: 12 }]);
  },
);

test("omits a collection whose href has no trailing slash", () => {
  const xml = buildDocument("/dav/DearLater", "<d:resourcetype><d:collection/></d:resourcetype>");

  expect(parseMultistatus(xml)).toEqual([]);
});

test("returns a null size when the server reports none", () => {
  expect(parseMultistatus(buildDocument("a.zip", ""))).toEqual([
    { name: "a.zip", sizeBytes: null },
  ]);
});

test.each(["", "<error/>", buildDocument("a.zip", "").replace("</d:multistatus>", "")])(
  "refuses malformed body %#",
  (xml) => {
    expect(() => parseMultistatus(xml)).toThrow(
      expect.objectContaining({ code: "WEBDAV_UNSUPPORTED" }),
    );
  },
);
