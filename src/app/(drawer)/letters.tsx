export { LettersScreen as default } from "@/screens/letters/LettersScreen";
