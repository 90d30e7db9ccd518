import fc from "fast-check";

import { normalizeSearchText } from "../text";
import { getSearchTerms } from "./criteria";
import { buildSnippet, highlightTerms, joinSegments, type TextSegment } from "./highlight";

function formatSegments(segments: TextSegment[]): string {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");
}

describe("highlightTerms", () => {
  test.each([
    ["Read in the Café", "cafe", "Read in the [Café]"],
    ["cafe\u0301 and tea", "CAFÉ tea", "[cafe\u0301] and [tea]"],
    ["Große Straße, kleiner Weg", "weg", "Große Straße, kleiner [Weg]"],
    ["Große Straße", "strasse", "Große [Straße]"],
    ["ﬁne ﬂat day", "day", "ﬁne ﬂat [day]"],
    ["İstanbul, Łódź, Tromsø", "istanbul lodz tromso", "[İstanbul], [Łódź], [Tromsø]"],
    ["今天天气很好", "天气", "今天[天气]很好"],
    ["ｶﾞｲﾄﾞを読む", "ガイド", "[ｶﾞｲﾄﾞ]を読む"],
    ["かがみ", "か", "[か]がみ"],
    ["한글 일기".normalize("NFD"), "일기", "한글 [일기]".normalize("NFD")],
    ["I don’t know", "don't", "I [don’t] know"],
    ["👩‍👩‍👧 at home", "👧", "[👩‍👩‍👧] at home"],
    ["a.c abc (x)", "a.c (x)", "[a.c] abc [(x)]"],
    ["sunset", "sun unset", "[sunset]"],
  ])("marks %j searched for %j as %j", (text, searchText, expected) => {
    expect(formatSegments(highlightTerms(text, getSearchTerms(searchText)))).toBe(expected);
  });

  test("keeps every character of any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), fc.string(), (text, searchText) => {
        expect(joinSegments(highlightTerms(text, getSearchTerms(searchText)))).toBe(text);
      }),
      { seed: 1 },
    );
  });
});

describe("buildSnippet", () => {
  test("starts at a word shortly before a late match", () => {
    const text = `${"filler ".repeat(500)}the heron stood still`;

    expect(formatSegments(buildSnippet(text, ["HERON"]))).toBe(
      "…filler filler filler the [heron] stood still",
    );
  });

  test("shows the start of a text without a match", () => {
    expect(formatSegments(buildSnippet("x".repeat(200), ["HERON"]))).toBe(`${"x".repeat(140)}…`);
  });

  test("joins a line that ends in punctuation with one space", () => {
    expect(formatSegments(buildSnippet("Dear me,\n\nhello", ["ME"]))).toBe("Dear [me], hello");
  });

  test("separates lines without closing punctuation with a middle dot", () => {
    expect(formatSegments(buildSnippet("Soup\nA walk\n", ["WALK"]))).toBe("Soup · A [walk]");
  });

  test("is empty for an empty text", () => {
    expect(buildSnippet("", ["HERON"])).toEqual([]);
  });

  test("marks exactly the match, whatever normalisation does to the text around it", () => {
    const unit = fc.constantFrom(
      ..."ßﬃé㍿…İ😀 \n天ｶ",
      "e\u0301\u0323",
      "ｶﾞ",
      "한".normalize("NFD"),
    );
    const filler = fc.string({ unit, maxLength: 600, size: "max" });

    fc.assert(
      fc.property(filler, filler, (prefix, suffix) => {
        const snippet = buildSnippet(`${prefix}Žőrz${suffix}`, [normalizeSearchText("zorz")]);
        expect(snippet.filter((segment) => segment.isMatch)).toEqual([
          { text: "Žőrz", isMatch: true },
        ]);
      }),
      { seed: 2 },
    );
  });
});
