import times from "lodash/times";

import type { Random } from "./random";

const OPENINGS = [
  "This morning",
  "After work",
  "On the train home",
  "For the first time in months",
  "Before the rain started",
  "Late in the evening",
  "At Zoë’s",
  "Somewhere near Malmö",
];

const EVENTS = [
  "I walked along the river",
  "we talked about moving to São Paulo",
  "the little café on the corner was open",
  "I finally called my sister",
  "nothing went the way I had planned",
  "we cooked far too much crème brûlée",
  "I read two chapters and fell asleep",
  "the interview kept replaying in my head",
  "I ran five kilometres without stopping",
  "Dad told the story about the boat again",
  "I repotted the basil",
];

const ENDINGS = [
  ".",
  ", and it felt like enough.",
  ", which I did not expect 🌱",
  ". I want to remember that.",
  ", so tomorrow can only be easier.",
  " — “one day at a time”, as she says.",
  ". Still smiling 😊",
];

const NON_ENGLISH_SENTENCES = [
  "今日は桜がきれいで、少しだけ遠回りして帰った。",
  "晚上和家人一起包饺子，聊了很久。",
  "오늘은 천천히 걸으면서 생각을 정리했다.",
  "Сегодня было тихо, и я наконец выспалась.",
  "Mañana será otro día, más tranquilo.",
  "Draußen war es kühl, aber schön 👨‍👩‍👧",
  "كان يوماً جميلاً مع الأصدقاء.",
];

const ACTIVITIES = ["Work", "Family", "Friends", "Running", "Café", "Reading", "料理", "Yoga 🧘"];
const QUALIFIERS = ["", " at home", " abroad", " late", " alone", " outdoors", " à deux"];

/** Most used first. */
export const TAG_NAMES = QUALIFIERS.flatMap((qualifier) =>
  ACTIVITIES.map((activity) => activity + qualifier),
);

function generateSentence(random: Random): string {
  if (random.getBoolean(0.12)) return random.pickItem(NON_ENGLISH_SENTENCES);
  return `${random.pickItem(OPENINGS)} ${random.pickItem(EVENTS)}${random.pickItem(ENDINGS)}`;
}

export function generateText(random: Random, sentenceCount: number): string {
  return times(sentenceCount, () => generateSentence(random)).join(" ");
}

export function generateTitle(random: Random): string {
  return `${random.pickItem(OPENINGS)} ${random.pickItem(EVENTS)}`;
}

function generateBlock(random: Random): string {
  const text = generateText(random, random.getInteger(1, 6));
  switch (random.getInteger(1, 10)) {
    case 1:
      return `<h2>${generateTitle(random)}</h2>`;
    case 2:
      return `<blockquote><p>${text}</p></blockquote>`;
    case 3:
      return `<ul>${times(3, () => `<li><p>${generateSentence(random)}</p></li>`).join("")}</ul>`;
    case 4:
      return `<p><strong>${generateSentence(random)}</strong> ${text}</p>`;
    default:
      return `<p>${text}</p>`;
  }
}

/** Returns the editor's HTML, ending with the first block that reaches `minLength`. */
export function generateLetterBody(random: Random, minLength: number): string {
  let body = "";
  while (body.length < minLength) body += generateBlock(random);
  return body;
}
