INSERT INTO "sync_epoch" ("epoch") VALUES (gen_random_uuid());
