CREATE TABLE "ai_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"request" jsonb,
	"outcome" jsonb,
	"progress" real DEFAULT 0 NOT NULL,
	"run" integer DEFAULT 0 NOT NULL,
	"held_until" bigint DEFAULT 0 NOT NULL,
	"counters" jsonb NOT NULL,
	"created_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lesson_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"grade" integer NOT NULL,
	"language" text NOT NULL,
	"body" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tutor_turns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"student_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"created_at" bigint NOT NULL,
	"language" text NOT NULL,
	"question" text,
	"material" text,
	"audio" boolean NOT NULL,
	"kind" text NOT NULL,
	"steps" jsonb NOT NULL,
	"complaint" jsonb
);
--> statement-breakpoint
ALTER TABLE "ai_jobs" ADD CONSTRAINT "ai_jobs_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_plans" ADD CONSTRAINT "lesson_plans_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_turns" ADD CONSTRAINT "tutor_turns_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ai_jobs_created_at_index" ON "ai_jobs" USING btree ("created_at") WHERE "ai_jobs"."outcome" is null;--> statement-breakpoint
CREATE INDEX "ai_jobs_user_id_index" ON "ai_jobs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lesson_plans_scope_id_version_index" ON "lesson_plans" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "tutor_turns_scope_id_version_index" ON "tutor_turns" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "tutor_turns_student_id_index" ON "tutor_turns" USING btree ("student_id");