import { render, screen } from "@testing-library/react-native";

import { FONT_FAMILIES } from "@/theme/tokens";

import { RichTextView } from "./RichTextView";

test.each([
  ["<p>Hi</p>", FONT_FAMILIES.paperRegular],
  ["<p><strong>Hi</strong></p>", FONT_FAMILIES.paperBold],
  ["<p><em>Hi</em></p>", FONT_FAMILIES.paperItalic],
  ["<h2><em>Hi</em></h2>", FONT_FAMILIES.paperBoldItalic],
])("renders %s in %s", (html, fontFamily) => {
  render(<RichTextView html={html} />);

  expect(screen.getByText("Hi")).toHaveStyle({ fontFamily });
});

test("underlines underlined text", () => {
  render(<RichTextView html="<p>Not <u>this</u></p>" />);

  expect(screen.getByText("this")).toHaveStyle({ textDecorationLine: "underline" });
});

test("gives a heading the heading role", () => {
  render(<RichTextView html="<h2>Plans</h2><p>Walk</p>" />);

  expect(screen.getByRole("heading")).toHaveTextContent("Plans");
});

test("numbers the items of an ordered list", () => {
  render(<RichTextView html="<ol><li><p>Walk</p></li><li><p>Read</p></li></ol>" />);

  expect(screen.root).toHaveTextContent("1.Walk2.Read");
});

test("aligns an Arabic heading to the right", () => {
  render(<RichTextView html="<h2>1. مرحبا</h2>" />);

  expect(screen.getByRole("heading")).toHaveStyle({ textAlign: "right" });
});

test("puts the markers of an Arabic list on the right", () => {
  render(<RichTextView html="<ul><li><p>مرحبا</p></li></ul>" />);

  expect(screen.UNSAFE_getByProps({ role: "listitem" }).props.style).toEqual({
    flexDirection: "row-reverse",
  });
});

test("shows escaped markup as text and omits a script", () => {
  render(<RichTextView html={"<p>&lt;b&gt;<script>alert(1)</script></p>"} />);

  expect(screen.root).toHaveTextContent("<b>");
});
