import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

/** The names of the values that an ICU message takes. Throws if it is malformed. */
export function placeholdersOf(message) {
  const namesIn = tokens =>
    tokens.filter(Array.isArray).flatMap(([name, , cases]) => [
      name,
      ...Object.values(cases ?? {})
        .filter(Array.isArray)
        .flatMap(namesIn),
    ]);
  return [...new Set(namesIn(compileMessageOrThrow(message)))].sort();
}

function englishOf(node) {
  if (node?.type === 'Literal') return node.value;
  const message = node?.properties?.find(({ key }) => key?.name === 'message');
  return message && englishOf(message.value);
}

function faultOf(call, isInFunction) {
  if (!isInFunction)
    return 'This would keep the language of start-up. Write () => i18n.t(…).';
  const [message, values] = call.arguments;
  const english = englishOf(message);
  if (typeof english !== 'string')
    return 'Write the message as one quoted string, so that it can be extracted.';
  const given = (values?.properties ?? []).map(({ key }) => key?.name).sort();
  try {
    const needed = placeholdersOf(english);
    if (String(needed) !== String(given))
      return `Name exactly the message's values: { ${needed.join(', ')} }.`;
  } catch (error) {
    return error.message;
  }
}

/** An ESLint rule for what the compiler cannot check of `i18n.t`. */
export const wholeMessages = {
  create: context => ({
    'CallExpression[callee.object.name="i18n"][callee.property.name="t"]'(
      node,
    ) {
      const { variableScope } = context.sourceCode.getScope(node);
      const message = faultOf(node, variableScope.type !== 'module');
      if (message) context.report({ node, message });
    },
  }),
};
