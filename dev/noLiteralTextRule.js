const PRODUCT_NAME = /Tallywalk/g;
const WORD = /\p{L}{2}/u;
/** Stands for an expression in a template string. */
const EXPRESSION = '\uFFFC';
/** A capitalised word, or a word that a space joins to another word or to an expression. */
const PROSE =
  /^[\s¿¡(“]*\p{Lu}\p{Ll}+(?:[\s.,:?!…’]|-\p{Ll}|$)|(?:^|\s)(?:\p{L}+|\uFFFC)[.,:]? \(?\p{L}{2,}(?:[\s.,:?!…’)]|$)|(?:^|\s)\p{L}{2,} \uFFFC/u;

/** Props and properties that users read, in which even one lower-case word is text. */
const TEXT_NAME =
  /^(?:accessibilityHint|alt|aria-label|caption|description|header|hint|label|message|placeholder|subtitle|text|title)$|(?:Label|Message|Title)$/;
/** Props, properties and functions that take identifiers, such as route names and CSS values. */
const IDENTIFIER_NAME =
  /^(?:name|screen|initialRouteName|navigate|push|replace|popTo|jumpTo|rel|style|styles|createMessage|useMediaQuery|FONT_FAMILY)$/;
const TRANSPARENT_TYPES = new Set([
  'ConditionalExpression',
  'JSXExpressionContainer',
  'LogicalExpression',
  'TSAsExpression',
]);
const IDENTIFIER_PARENT_TYPES = new Set(['ImportDeclaration', 'SwitchCase', 'TSLiteralType']);

/** Returns the node that receives the value of `node`. */
function findConsumer({ parent }) {
  return TRANSPARENT_TYPES.has(parent.type) ? findConsumer(parent) : parent;
}

function getConsumerName({ name, key, id, left, callee }) {
  const identifier = name ?? key ?? id ?? left ?? callee?.property ?? callee;
  return String(identifier?.name ?? identifier?.value ?? '');
}

function isUserText(node, text) {
  const consumer = findConsumer(node);
  const name = getConsumerName(consumer);
  const isForPrograms =
    IDENTIFIER_PARENT_TYPES.has(consumer.type) ||
    ['===', '!=='].includes(consumer.operator) ||
    (consumer.type === 'NewExpression' && name.endsWith('Error')) ||
    (IDENTIFIER_NAME.test(name) && !/^\p{Lu}\S* /u.test(text));
  return (
    !isForPrograms && (TEXT_NAME.test(name) && consumer.key !== node ? WORD : PROSE).test(text)
  );
}

/** An ESLint rule that reports text for users which is not in the catalogue. */
export const noLiteralTextRule = {
  meta: {
    type: 'problem',
    messages: { literalText: 'Move "{{text}}" to the catalogue. See docs/languages.md.' },
  },
  create(context) {
    function checkText(node, rawText, isText = isUserText) {
      const text = rawText.replace(PRODUCT_NAME, '');
      if (isText(node, text))
        context.report({ node, messageId: 'literalText', data: { text: rawText.trim() } });
    }

    return {
      JSXText: (node) => checkText(node, node.value, (_node, text) => WORD.test(text)),
      Literal: (node) => typeof node.value === 'string' && checkText(node, node.value),
      TemplateLiteral: (node) =>
        checkText(node, node.quasis.map(({ value }) => value.cooked).join(EXPRESSION)),
    };
  },
};
