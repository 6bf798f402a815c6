-- drizzle-kit enables row-level security but cannot force it, and an owner is exempt until it is
-- forced. A later migration that adds a tenant table must force it too; a test checks this.
DO $$
DECLARE
  table_name regclass;
BEGIN
  FOR table_name IN
    SELECT oid FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relrowsecurity
  LOOP
    EXECUTE format('ALTER TABLE %s FORCE ROW LEVEL SECURITY', table_name);
  END LOOP;
END
$$;
--> statement-breakpoint
-- Every tenant transaction runs under this built-in role.
GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO pg_database_owner;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public
  GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO pg_database_owner;
