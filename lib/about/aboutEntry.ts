/** A method or a data credit, as the About screen and the report print it. */
export interface AboutEntry {
  title: string;
  text: string;
}
