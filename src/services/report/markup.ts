const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** HTML that is safe to embed. Only the `buildMarkup` tag makes it. */
export interface Markup {
    html: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function renderContent(content: Content): string {
    if (content === false || content === null || content === undefined) return '';
    if (Array.isArray(content)) return content.map(renderContent).join('');
    if (typeof content === 'object') return content.html;
    return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string. */
export function buildMarkup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
    return { html: literals.map((literal, index) => literal + renderContent(contents[index])).join('') };
}
