export interface ProblemText {
  title: string;
  /** What to do next. */
  message: string;
}
