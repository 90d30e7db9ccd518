import { inferDateOrder, parseActivities, parseDate, parseNote, parseTime } from "./cells";

test.each([
  ["2020-05-30", "2020-05-30"],
  ["2020/5/3", "2020-05-03"],
  ["30.05.2020", "2020-05-30"],
  ["2020-05-30 00:00:00", "2020-05-30"],
  ["2020-02-29", "2020-02-29"],
  ["2021-02-29", null],
  ["01/02/2020", null],
  ["0020-05-30", null],
  ["43981", null],
])("parseDate reads %j as %j", (cell, expected) => {
  expect(parseDate(cell, null)).toBe(expected);
});

test.each([
  [["01/02/2020", "30/05/2020"], "dayFirst"],
  [["1/2/2020", "5/30/2020"], "monthFirst"],
  [["01/02/2020", "03/04/2020"], null],
  [["30/05/2020", "05/30/2020"], null],
])("inferDateOrder reads %j as %j", (cells, expected) => {
  expect(inferDateOrder(cells)).toBe(expected);
});

test.each([
  ["08:13", "08:13"],
  ["8:13:59", "08:13"],
  ["10:00 pm", "22:00"],
  ["1:49\u202fPM", "13:49"],
  ["12:46 am", "00:46"],
  ["12:05 p. m.", "12:05"],
  ["下午6:50", "18:50"],
  ["24:00", null],
  ["13:00 am", null],
  ["6:60", null],
  ["6:50 UTC", null],
  ["0.25", null],
])("parseTime reads %j as %j", (cell, expected) => {
  expect(parseTime(cell)).toBe(expected);
});

test.each([
  ["friends | good  meal ", ["friends", "good meal"]],
  ["either|or | walk", ["either|or", "walk"]],
  ["walk | | run |", ["walk", "run"]],
  ["", []],
])("parseActivities reads %j as %j", (cell, expected) => {
  expect(parseActivities(cell)).toEqual(expected);
});

test.each([
  ["One<br>Two <b>bold</b>", "One\nTwo bold"],
  ["<ul><li>Tea</li><li>Cake</li></ul>", "• Tea\n• Cake"],
  ["Fish &amp; chips&nbsp;&lt;3", "Fish & chips <3"],
  ["I <3 you\nif a<b and c>d", "I <3 you\nif a<b and c>d"],
  ["Met <Sam> at example.org/?a=1&copy=2", "Met <Sam> at example.org/?a=1&copy=2"],
  ["<script>alert(1)</script>", "<script>alert(1)</script>"],
])("parseNote reads %j as %j", (cell, expected) => {
  expect(parseNote(cell)).toBe(expected);
});
