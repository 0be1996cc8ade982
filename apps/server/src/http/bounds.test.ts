import { expect, onTestFinished, test } from 'vitest';
import { newDataDir } from '../testing/engines';
import { startTestServer } from '../testing/test-server';

/** The places in a JSON schema that take a text, a list or an object of any size. */
function unbounded(schema, path): string[] {
  const { type, properties, items, additionalProperties, propertyNames } = schema;
  const choices = [...(schema.anyOf ?? []), ...(schema.oneOf ?? []), ...(schema.allOf ?? [])];
  const isFixed =
    'const' in schema || 'enum' in schema || ['uuid', 'date', 'date-time'].includes(schema.format);
  const isOpen = {
    string:
      !('maxLength' in schema) && !/^\^(?!.*(?<!\\)[*+](?![^[]*\]))(?!.*,\}).*\$$/.test(schema.pattern ?? ''),
    array: !('maxItems' in schema),
    object: Boolean(additionalProperties) && !propertyNames?.enum && !('maxProperties' in schema),
    undefined: choices.length === 0,
  }[type];
  return [
    ...(isOpen && !isFixed ? [path] : []),
    ...choices.flatMap((choice) => unbounded(choice, path)),
    ...(items ? unbounded(items, `${path}[]`) : []),
    ...Object.entries(properties ?? {}).flatMap(([name, each]) => unbounded(each, `${path}.${name}`)),
  ];
}

test('every text and list that the API takes has a largest size', async () => {
  const server = await startTestServer({ DATA_DIR: await newDataDir() });
  onTestFinished(server.stop);
  const { paths } = (await server.visitor.get('/openapi.json')).body;
  const bodies = Object.entries(paths).flatMap(([path, operations]) =>
    Object.values(operations).flatMap(({ requestBody }) =>
      requestBody ? [[requestBody.content['application/json'].schema, `${path} `]] : [],
    ),
  );
  expect(bodies.length).toBeGreaterThan(25);
  expect([...new Set(bodies.flatMap(([schema, path]) => unbounded(schema, path)))]).toEqual([]);
});
