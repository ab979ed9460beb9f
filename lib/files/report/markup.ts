import escape from 'lodash/escape';

/** HTML that is safe to insert into a document. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (typeof content === 'string' || typeof content === 'number') return escape(String(content));
  if (!content) return '';
  return 'html' in content ? content.html : content.map(renderContent).join('');
}

/** A template tag that escapes every value except the `Markup` of another such template. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return {
    html: literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  };
}
