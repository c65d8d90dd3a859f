import { createMigratedDatabase } from './database';

export default async function setup(project) {
  const template = await createMigratedDatabase();
  project.provide('template', template.name);
  return template.drop;
}
