CREATE TABLE "parent_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"parent_id" uuid NOT NULL,
	"student_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "merged_into_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "grade" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "board" text;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_id_users_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "parent_links_scope_id_version_index" ON "parent_links" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "parent_links_parent_id_index" ON "parent_links" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "parent_links_student_id_index" ON "parent_links" USING btree ("student_id");--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_merged_into_id_enrollments_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."enrollments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "enrollments_student_id_index" ON "enrollments" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "sheets_enrollment_id_index" ON "sheets" USING btree ("enrollment_id");