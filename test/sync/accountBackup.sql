-- Backs up and restores one account. Its devices cannot tell this from a restore of the database.
CREATE SCHEMA backup;

CREATE TABLE backup.tables (backup_id uuid, position serial, name text, content jsonb);
CREATE INDEX ON backup.tables (backup_id);

CREATE PROCEDURE backup.save_account(backup_id uuid, account_id uuid) LANGUAGE plpgsql AS $$
DECLARE
    source record;
BEGIN
    -- Tables in creation order, which puts parents first.
    FOR source IN
        SELECT relname, attname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
        WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
            AND (attname = 'user_id' OR (relname = 'users' AND attname = 'id'))
        ORDER BY pg_class.oid
    LOOP
        EXECUTE format(
            'INSERT INTO backup.tables (backup_id, name, content) SELECT $1, $2, jsonb_agg(item) FROM %I item WHERE %I = $3',
            source.relname, source.attname
        ) USING backup_id, source.relname, account_id;
    END LOOP;
END $$;

CREATE PROCEDURE backup.restore_account(restored_id uuid, account_id uuid) LANGUAGE plpgsql AS $$
DECLARE
    saved record;
BEGIN
    DELETE FROM users WHERE id = account_id;
    FOR saved IN SELECT name, content FROM backup.tables WHERE backup_id = restored_id ORDER BY position LOOP
        EXECUTE format('INSERT INTO %I SELECT * FROM jsonb_populate_recordset(NULL::%1$I, $1)', saved.name)
        USING saved.content;
    END LOOP;
END $$;
