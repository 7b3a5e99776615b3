/** What a JSON Schema says, as lines such as `body.items[].kind takes "team"`. */
function linesOf(schema = {}, place) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    const each = alternatives.map((alternative) => linesOf(alternative, place));
    const objects = each.filter((lines) => lines.includes(`${place} takes object`));
    const isOfAll = (line) => objects.every((lines) => lines.includes(line));
    return each.flat().filter((line) => !line.endsWith(' is required') || isOfAll(line));
  }
  const { type = [], properties = {}, required = [], items } = schema;
  const values = schema.enum ?? ('const' in schema ? [schema.const] : []);
  return [
    `${place} exists`,
    ...[type, values.map((value) => JSON.stringify(value))]
      .flat()
      .map((it) => `${place} takes ${it}`),
    ...required.map((name) => `${place}.${name} is required`),
    ...Object.entries(properties).flatMap(([name, inner]) => linesOf(inner, `${place}.${name}`)),
    ...(items ? linesOf(items, `${place}[]`) : []),
  ];
}

function linesOfOperation({ parameters, requestBody, responses }, route) {
  const ofContent = (holder, place) =>
    Object.values(holder?.content ?? {}).flatMap(({ schema }) => linesOf(schema, place));
  const query = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  return [
    ...linesOf(query, `${route} request parameters`),
    `${route} request body exists`,
    ...ofContent(requestBody, `${route} request body`),
    ...ofContent(responses[200], `${route} reply`),
  ];
}

function linesOfDocument({ paths }) {
  return new Set(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).flatMap(([method, operation]) =>
        linesOfOperation(operation, `${method} ${path}`),
      ),
    ),
  );
}

/** What a client that was written for the `released` OpenAPI document would trip over today. */
export function brokenPromises(released, today) {
  const [before, after] = [released, today].map(linesOfDocument);
  const parentOfDemand = (line) => /^(.* request .*)\.\w+ is required$/.exec(line)?.[1];
  // A new, optional part of a request may require fields of its own.
  const isSentAlready = (parent) => before.has(`${parent} exists`);
  return [
    ...[...before]
      .filter((line) => !after.has(line) && !parentOfDemand(line))
      .map((line) => `No longer: ${line}`),
    ...[...after]
      .filter((line) => !before.has(line) && isSentAlready(parentOfDemand(line)))
      .map((line) => `New: ${line}`),
  ];
}
