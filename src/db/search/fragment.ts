import type { SqlValue } from '../driver/contract';

/** A piece of SQL with the values of its parameters. */
export class Fragment {
  constructor(
    readonly text: string,
    readonly params: SqlValue[] = [],
  ) {}
}

/** A template tag. A fragment is spliced in; any other value becomes a parameter. */
export function fragment(strings: TemplateStringsArray, ...values: (Fragment | SqlValue)[]): Fragment {
  let text = strings[0] ?? '';
  const params: SqlValue[] = [];
  values.forEach((value, index) => {
    const piece = value instanceof Fragment ? value : new Fragment('?', [value]);
    text += piece.text + strings[index + 1];
    params.push(...piece.params);
  });
  return new Fragment(text, params);
}

export function joinFragments(pieces: Fragment[], separator: string): Fragment {
  return new Fragment(
    pieces.map(({ text }) => text).join(separator),
    pieces.flatMap(({ params }) => params),
  );
}
