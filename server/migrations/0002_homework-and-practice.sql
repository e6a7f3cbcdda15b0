CREATE TABLE "assignment_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"class_id" uuid NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"questions" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignment_starts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"class_id" uuid NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"started_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"class_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"quiz_id" uuid,
	"title" text NOT NULL,
	"duration_min" integer,
	"marks" integer,
	"personalised" boolean NOT NULL,
	"questions" jsonb NOT NULL,
	"assigned_at" bigint NOT NULL,
	"due_at" bigint NOT NULL,
	"withdrawn_at" bigint
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"student_id" uuid NOT NULL,
	"board" text NOT NULL,
	"grade" integer NOT NULL,
	"subject" text NOT NULL,
	"subject_name" text NOT NULL,
	"issued_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flashcards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"student_id" uuid NOT NULL,
	"front" text NOT NULL,
	"back" text NOT NULL,
	"stability" double precision NOT NULL,
	"difficulty" double precision NOT NULL,
	"reviewed_at" bigint NOT NULL,
	"due_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"parent_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "notifications_parent_id_assignment_id_pk" PRIMARY KEY("parent_id","assignment_id")
);
--> statement-breakpoint
CREATE TABLE "practice_sheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"student_id" uuid NOT NULL,
	"board" text NOT NULL,
	"grade" integer NOT NULL,
	"subject" text NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"bank_ids" json NOT NULL,
	"answers" json NOT NULL,
	"missed" json NOT NULL,
	"submitted_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "joined_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "assignment_items" ADD CONSTRAINT "assignment_items_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_items" ADD CONSTRAINT "assignment_items_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_starts" ADD CONSTRAINT "assignment_starts_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_starts" ADD CONSTRAINT "assignment_starts_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_starts" ADD CONSTRAINT "assignment_starts_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flashcards" ADD CONSTRAINT "flashcards_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_parent_id_users_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_sheets" ADD CONSTRAINT "practice_sheets_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assignment_items_scope_id_version_index" ON "assignment_items" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "assignment_starts_scope_id_version_index" ON "assignment_starts" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "assignment_starts_enrollment_id_index" ON "assignment_starts" USING btree ("enrollment_id");--> statement-breakpoint
CREATE INDEX "assignments_scope_id_version_index" ON "assignments" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "assignments_class_id_index" ON "assignments" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "assignments_picture_ids_index" ON "assignments" USING gin (jsonb_path_query_array("questions", '$[*].pictureId ? (@ != null)'));--> statement-breakpoint
CREATE INDEX "certificates_scope_id_version_index" ON "certificates" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "certificates_student_id_index" ON "certificates" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "flashcards_scope_id_version_index" ON "flashcards" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "flashcards_student_id_index" ON "flashcards" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "practice_sheets_scope_id_version_index" ON "practice_sheets" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "practice_sheets_student_id_index" ON "practice_sheets" USING btree ("student_id");