CREATE TABLE "recent_link_codes" (
	"hash" text PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE INDEX "recent_link_codes_student_id_index" ON "recent_link_codes" USING btree ("student_id");