// One line a language, under its ISO 639-1 code.
export { en } from './en';
export { de } from './de';
