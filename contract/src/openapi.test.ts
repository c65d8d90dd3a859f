import { expect, test } from 'vitest';
import { openApiDocument } from './openapi';

test('docs/openapi.json is current (`npm run openapi` rewrites it)', async () => {
  const text = `${JSON.stringify(openApiDocument(), null, 2)}\n`;
  await expect(text).toMatchFileSnapshot('../../docs/openapi.json');
});

test('replies are described as they travel, with ISO dates', () => {
  expect(openApiDocument().components.schemas.CrewDay.properties).toMatchObject({
    date: { type: 'string', format: 'date' },
    updatedAt: { type: 'string', format: 'date-time' },
  });
});
