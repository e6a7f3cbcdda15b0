INSERT INTO "changed_activities" SELECT "scope_id", "id" FROM "sessions";
