import { isolateText } from "@kavli/rules/languages";

/** Wraps each line of free `text` in a bidi isolate, because a line break ends an isolate. */
export function isolateLines(text) {
  return text.split("\n").map(isolateText).join("\n");
}
