/* Sizes and spacing match src/components/richText, so a letter reads as it was written. */

@font-face {
  font-family: Literata;
  src: url("@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf");
}

@font-face {
  font-family: Literata;
  font-style: italic;
  src: url("@expo-google-fonts/literata/400Regular_Italic/Literata_400Regular_Italic.ttf");
}

@font-face {
  font-family: Literata;
  font-weight: 700;
  src: url("@expo-google-fonts/literata/700Bold/Literata_700Bold.ttf");
}

@font-face {
  font-family: Literata;
  font-style: italic;
  font-weight: 700;
  src: url("@expo-google-fonts/literata/700Bold_Italic/Literata_700Bold_Italic.ttf");
}

* {
  margin: 0;
  padding: 0;
}

html {
  overflow: hidden;
  color: var(--text-color);
  caret-color: var(--accent-color);
  font-family: Literata, serif;
  font-size: calc(17px * var(--font-scale, 1));
  line-height: calc(28 / 17);
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

.tiptap {
  min-height: 140px;
  outline: none;
  overflow-wrap: anywhere;
}

.blank .tiptap > :first-child::before {
  content: var(--placeholder);
  float: left;
  height: 0;
  color: var(--secondary-text-color);
  pointer-events: none;
}

p,
h2 {
  /* Each block takes its direction from its own text. */
  unicode-bidi: plaintext;
}

.tiptap > * + *,
blockquote > * + * {
  margin-top: 6px;
}

strong,
h2 {
  font-weight: 700;
}

h2 {
  font-size: calc(20rem / 17);
  line-height: 1.4;
}

ul,
ol {
  padding-inline-start: calc(28rem / 17);
}

::marker {
  color: var(--secondary-text-color);
}

blockquote {
  padding-inline-start: 14px;
  border-inline-start: 3px solid var(--accent-color);
  color: var(--secondary-text-color);
}
