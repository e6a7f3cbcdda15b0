CREATE TABLE "changed_activities" (
	"school_id" uuid NOT NULL,
	"activity_id" uuid NOT NULL,
	CONSTRAINT "changed_activities_school_id_activity_id_pk" PRIMARY KEY("school_id","activity_id")
);
--> statement-breakpoint
CREATE TABLE "class_tallies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"class_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"held_at" bigint NOT NULL,
	"topics" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_teachers" (
	"teacher_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"until" bigint NOT NULL,
	CONSTRAINT "former_teachers_teacher_id_class_id_pk" PRIMARY KEY("teacher_id","class_id")
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"class_id" uuid NOT NULL,
	"activity_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"correct_index" integer
);
--> statement-breakpoint
CREATE TABLE "sync_times" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"synced_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "synced_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "class_tallies" ADD CONSTRAINT "class_tallies_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_teachers" ADD CONSTRAINT "former_teachers_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_teachers" ADD CONSTRAINT "former_teachers_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "class_tallies_scope_id_version_index" ON "class_tallies" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "corrections_scope_id_version_index" ON "corrections" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "corrections_activity_id_index" ON "corrections" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "sync_times_scope_id_version_index" ON "sync_times" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "sheets_activity_id_index" ON "sheets" USING btree ("activity_id");