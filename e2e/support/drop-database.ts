import { queryDatabase } from './database';
import { E2E_DATABASE_NAME, getDatabaseUrl } from './environment';

await queryDatabase(
  `DROP DATABASE IF EXISTS ${E2E_DATABASE_NAME} WITH (FORCE)`,
  [],
  getDatabaseUrl('postgres'),
);
