/** The union of the dot-separated key and the text of each message in `Node`. */
export type Entries<Node, Prefix extends string = ''> = {
  [Name in keyof Node & string]: Node[Name] extends string
    ? { key: `${Prefix}${Name}`; text: Node[Name] }
    : Entries<Node[Name], `${Prefix}${Name}.`>;
}[keyof Node & string];

type PlaceholderNames<Text> = Text extends `${string}{{${infer Placeholder}}}${infer Remainder}`
  ? | (Placeholder extends `${infer Name},${string}` ? Name : Placeholder)
    | PlaceholderNames<Remainder>
  : never;

type PluralKey<BaseKey extends string> = `${BaseKey}_one` | `${BaseKey}_other`;

/** Maps each entry's key, without its plural suffix, to the names of its parameters. */
export type ParameterNamesByKey<AllEntries extends { key: string; text: string }> = {
  [Entry in AllEntries as Entry['key'] extends PluralKey<infer BaseKey> ? BaseKey : Entry['key']]:
    PlaceholderNames<Entry['text']> | (Entry['key'] extends PluralKey<string> ? 'count' : never);
};

/** The keys of the English `Messages`, and the plural forms that English does not have. */
export type Translation<Messages> = {
  [Name in keyof Messages]: Messages[Name] extends string ? string : Translation<Messages[Name]>;
} & { [pluralKey: `${string}_${'zero' | 'two' | 'few' | 'many'}`]: string };
