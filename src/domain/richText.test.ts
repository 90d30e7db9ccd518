import fc from "fast-check";

import { getPlainText, parseRichText, sanitizeHtml } from "./richText";

const ALLOWED_TAG = /<\/?(p|br|strong|em|u|h2|ul|ol|li|blockquote)>/g;
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

const tagName = fc.constantFrom(
  ..."p div h1 h2 h6 ul ol li blockquote b strong i em u br span a pre table td img".split(" "),
);
const tag = fc.oneof(
  tagName.map((name) => `<${name}>`),
  tagName.map((name) => `</${name}>`),
  tagName.map((name) => `<${name} onclick="alert(1)" style='color:red'>`),
);
const malformedHtml = fc
  .array(
    fc.oneof(
      tag,
      fc.string({ unit: "grapheme", maxLength: 5 }),
      fc.constantFrom("<", ">", "&", "&lt;", "&#10;", "&nbsp;", " ", "\n", '"', "<!--", "-->"),
      fc.constantFrom("<script>", "</script>", "<svg>", "<style>", "<textarea>", "<p/>", "<b "),
    ),
    { maxLength: 60, size: "max" },
  )
  .map((parts) => parts.join(""));

describe("sanitizeHtml", () => {
  test.each([
    "",
    "<p></p>",
    "<p>One</p><p></p><p> two  spaces </p>",
    "<h2>Title</h2><p>A<br>B</p>",
    "<p><strong>a<em>b<u>c</u></em><br></strong><em>d</em></p>",
    "<ul><li><p>a</p><ol><li><p>b</p></li></ol></li><li><p></p></li></ul>",
    "<blockquote><p>a</p><ul><li><p>b</p></li></ul></blockquote>",
    `<p>1 &lt; 2 &amp; "3" &gt; '0'&nbsp;😌 你好 مرحبا</p>`,
  ])("leaves the editor output %j unchanged", (html) => {
    expect(sanitizeHtml(html)).toBe(html);
  });

  test.each([
    ["a script", "<p>a<script>alert(1)</script>b</p>", "<p>ab</p>"],
    ["a style sheet", "<style>p{color:red}</style><p>a</p>", "<p>a</p>"],
    ["an event handler", '<p onclick="alert(1)">a</p>', "<p>a</p>"],
    ["a remote image", '<p>a<img src="https://example.com/a.png"></p>', "<p>a</p>"],
    ["a link", '<p><a href="javascript:alert(1)">a</a></p>', "<p>a</p>"],
    ["a comment", "<p>a<!-- b --></p>", "<p>a</p>"],
    ["an empty container", "<ul></ul><blockquote> </blockquote>", ""],
  ])("removes %s", (_name, html, expected) => {
    expect(sanitizeHtml(html)).toBe(expected);
  });

  test.each([
    ["<b>a</b><i>b</i>", "<p><strong>a</strong><em>b</em></p>"],
    ["<h1>a</h1><h6>b</h6>", "<h2>a</h2><h2>b</h2>"],
    ["<div>a</div>\n<div>b\n  c</div>", "<p>a</p><p>b c</p>"],
    ["<pre>a\r\nb</pre>", "<p>a<br>b</p>"],
    ["<ul>a<li>b</ul>", "<ul><li><p>a</p></li><li><p>b</p></li></ul>"],
    ["<li>a</li>", "<p>a</p>"],
    ["<table><tr><td>a<td>b</table>", "<p>a</p><p>b</p>"],
  ])("maps %j to %j", (html, expected) => {
    expect(sanitizeHtml(html)).toBe(expected);
  });

  test("flattens 20,000 nested quotes to 8 and keeps their text", () => {
    const html = `${"<blockquote>".repeat(20_000)}a`;

    expect(sanitizeHtml(html)).toBe(
      `${"<blockquote>".repeat(8)}<p>a</p>${"</blockquote>".repeat(8)}`,
    );
  });

  test("emits only allowlisted tags for any input", () => {
    fc.assert(
      fc.property(malformedHtml, (html) => {
        expect(sanitizeHtml(html).replace(ALLOWED_TAG, "")).not.toMatch(/[<>]/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("is idempotent for any input", () => {
    fc.assert(
      fc.property(malformedHtml, (html) => {
        const sanitizedHtml = sanitizeHtml(html);

        expect(sanitizeHtml(sanitizedHtml)).toBe(sanitizedHtml);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("keeps every word in order for any arrangement of tags", () => {
    const segments = fc.array(fc.tuple(tag, fc.stringMatching(/^[a-z]{0,4}$/)), { size: "large" });

    fc.assert(
      fc.property(segments, (pairs) => {
        const text = getPlainText(sanitizeHtml(pairs.flat().join("")));

        expect(text.replaceAll("\n", "")).toBe(pairs.map(([, word]) => word).join(""));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("getPlainText", () => {
  test("separates blocks and line breaks with a newline", () => {
    expect(getPlainText("<h2>a</h2><p>b<br>c</p><ul><li><p>d</p></li></ul>")).toBe("a\nb\nc\nd");
  });

  test("decodes entities and joins marked runs", () => {
    expect(getPlainText("<p>R&amp;<strong>D</strong> &lt;3</p>")).toBe("R&D <3");
  });
});

describe("parseRichText", () => {
  test("returns nested blocks with marked spans", () => {
    expect(parseRichText("<ol><li><p>a<u><b>b</b></u></p></li></ol>")).toEqual([
      {
        type: "list",
        isOrdered: true,
        items: [
          [
            {
              type: "paragraph",
              spans: [
                { text: "a", marks: [] },
                { text: "b", marks: ["strong", "u"] },
              ],
            },
          ],
        ],
      },
    ]);
  });
});
