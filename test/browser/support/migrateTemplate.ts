import { createMigratedDatabase } from '../../server/database';

/** Each test that needs the server clones this database. */
export default async function migrateTemplate() {
  const template = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE = template.name;
  return template.drop;
}
