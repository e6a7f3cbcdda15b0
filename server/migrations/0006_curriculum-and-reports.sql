CREATE TABLE "curriculum_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"school_id" uuid NOT NULL,
	"path" jsonb NOT NULL,
	"added" boolean NOT NULL,
	"name" text,
	"hidden" boolean NOT NULL,
	"child_keys" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"reporter_id" uuid NOT NULL,
	"bank_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text
);
--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "bank_id" text;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "difficulty" text;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "figure" jsonb;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "solution" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "mistakes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "flashcard" jsonb;--> statement-breakpoint
ALTER TABLE "curriculum_entries" ADD CONSTRAINT "curriculum_entries_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_reports" ADD CONSTRAINT "question_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "curriculum_entries_scope_id_version_index" ON "curriculum_entries" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "question_reports_scope_id_version_index" ON "question_reports" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "question_reports_reporter_id_index" ON "question_reports" USING btree ("reporter_id");