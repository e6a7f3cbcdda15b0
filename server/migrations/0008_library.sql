CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "chapter_name" text;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "topic_name" text;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "picture_id" uuid;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "youtube_id" text;--> statement-breakpoint
ALTER TABLE "quizzes" ADD COLUMN "folder_id" uuid;--> statement-breakpoint
ALTER TABLE "quizzes" ADD COLUMN "language" text NOT NULL;--> statement-breakpoint
ALTER TABLE "quizzes" ADD COLUMN "exam" jsonb;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "exam" jsonb;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "folders_scope_id_version_index" ON "folders" USING btree ("scope_id","version");