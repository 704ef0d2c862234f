import type { ReadCharacter } from "./alignment";
import type { Element } from "./elements";

/** An element of a formula with its text. */
export interface Token {
  element: Element;
  characters: ReadCharacter[];
  text: string;
}

export function createToken(element: Element, characters: ReadCharacter[]): Token {
  return { element, characters, text: characters.map((character) => character.text).join("") };
}
