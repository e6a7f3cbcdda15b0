CREATE TABLE "accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"email_verified_at" bigint,
	"username" text,
	"password_hash" text NOT NULL,
	"slip_school_id" uuid,
	"access_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_username_unique" UNIQUE("username"),
	CONSTRAINT "accounts_email_or_username" CHECK ("accounts"."email" IS NOT NULL OR "accounts"."username" IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"name" text NOT NULL,
	"grade" integer NOT NULL,
	"subject" text NOT NULL,
	"board" text NOT NULL,
	"school_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"join_code" text,
	"archived_at" bigint,
	CONSTRAINT "classes_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"topic_id" text NOT NULL,
	"bank_id" text,
	CONSTRAINT "clips_target_unique" UNIQUE NULLS NOT DISTINCT("topic_id","bank_id")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"kind" text NOT NULL,
	"hash" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"role" text,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "codes_kind_hash_pk" PRIMARY KEY("kind","hash")
);
--> statement-breakpoint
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
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"roster_name" text NOT NULL,
	"roll_number" integer,
	"class_id" uuid NOT NULL,
	"student_id" uuid,
	"merged_into_id" uuid,
	"clicker_id" text
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_chapters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"board_key" text NOT NULL,
	"grade" integer NOT NULL,
	"subject" text NOT NULL,
	"position" integer NOT NULL,
	"book" text,
	"name" text NOT NULL,
	"topics" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_questions" (
	"bank_id" text PRIMARY KEY NOT NULL,
	"topic_id" text NOT NULL,
	"language" text NOT NULL,
	"difficulty" text NOT NULL,
	"stem" text NOT NULL,
	"options" jsonb NOT NULL,
	"correct_index" integer NOT NULL,
	"solution" jsonb NOT NULL,
	"flashcard" jsonb
);
--> statement-breakpoint
CREATE TABLE "inheriting_entries" (
	"enrollment_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"clickers" jsonb NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "pictures" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"uploaded_at" bigint NOT NULL,
	"kept_until" bigint NOT NULL,
	CONSTRAINT "pictures_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "placements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"folder_id" uuid,
	"position" integer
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
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"stem" text NOT NULL,
	"options" jsonb NOT NULL,
	"correct_index" integer NOT NULL,
	"topic_id" text,
	"bank_id" text,
	"language" text,
	"difficulty" text,
	"figure" jsonb,
	"solution" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"mistakes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"flashcard" jsonb,
	"chapter_name" text,
	"topic_name" text,
	"picture_id" uuid,
	"youtube_id" text
);
--> statement-breakpoint
CREATE TABLE "quizzes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"language" text NOT NULL,
	"exam" jsonb,
	"question_ids" jsonb NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recent_link_codes" (
	"hash" text PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"sign_in_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "refresh_tokens_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"name" text NOT NULL,
	"board" text NOT NULL,
	"country" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scopes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"class_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	"title" text NOT NULL,
	"exam" jsonb,
	"questions" jsonb NOT NULL,
	"second_response" boolean NOT NULL,
	"show_idk" boolean NOT NULL,
	"started_at" bigint NOT NULL,
	"ended_at" bigint NOT NULL,
	"quiz_id" uuid,
	"first_session_id" uuid
);
--> statement-breakpoint
CREATE TABLE "sheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"activity_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"absent" boolean NOT NULL,
	"answers" json NOT NULL,
	"submitted_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"epoch" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"name" text NOT NULL,
	"language" text NOT NULL,
	"grade" integer,
	"board" text,
	"second_response" boolean NOT NULL,
	"show_idk" boolean NOT NULL,
	"role" text NOT NULL,
	"school_id" uuid,
	"pro" boolean NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_slip_school_id_schools_id_fk" FOREIGN KEY ("slip_school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "curriculum_entries" ADD CONSTRAINT "curriculum_entries_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_merged_into_id_enrollments_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."enrollments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inheriting_entries" ADD CONSTRAINT "inheriting_entries_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_id_users_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_reports" ADD CONSTRAINT "question_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quizzes" ADD CONSTRAINT "quizzes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_accounts_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheets" ADD CONSTRAINT "sheets_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sheets" ADD CONSTRAINT "sheets_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "classes_scope_id_version_index" ON "classes" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "classes_teacher_id_index" ON "classes" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "codes_subject_id_index" ON "codes" USING btree ("subject_id");--> statement-breakpoint
CREATE UNIQUE INDEX "codes_kind_subject_id_index" ON "codes" USING btree ("kind","subject_id") WHERE "codes"."kind" <> 'invitation';--> statement-breakpoint
CREATE INDEX "curriculum_entries_scope_id_version_index" ON "curriculum_entries" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "enrollments_scope_id_version_index" ON "enrollments" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "enrollments_class_id_index" ON "enrollments" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "enrollments_student_id_index" ON "enrollments" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "folders_scope_id_version_index" ON "folders" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "imported_chapters_board_key_index" ON "imported_chapters" USING btree ("board_key");--> statement-breakpoint
CREATE INDEX "imported_questions_topic_id_bank_id_index" ON "imported_questions" USING btree ("topic_id","bank_id");--> statement-breakpoint
CREATE INDEX "kits_scope_id_version_index" ON "kits" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "parent_links_scope_id_version_index" ON "parent_links" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "parent_links_parent_id_index" ON "parent_links" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "parent_links_student_id_index" ON "parent_links" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "pictures_owner_id_index" ON "pictures" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "pictures_kept_until_index" ON "pictures" USING btree ("kept_until");--> statement-breakpoint
CREATE INDEX "placements_scope_id_version_index" ON "placements" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "question_reports_scope_id_version_index" ON "question_reports" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "question_reports_reporter_id_index" ON "question_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "questions_scope_id_version_index" ON "questions" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "questions_picture_id_index" ON "questions" USING btree ("picture_id");--> statement-breakpoint
CREATE INDEX "quizzes_scope_id_version_index" ON "quizzes" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "recent_link_codes_student_id_index" ON "recent_link_codes" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_id_index" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "schools_scope_id_version_index" ON "schools" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "sessions_scope_id_version_index" ON "sessions" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "sessions_class_id_index" ON "sessions" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "sessions_picture_ids_index" ON "sessions" USING gin (jsonb_path_query_array("questions", '$[*].pictureId ? (@ != null)'));--> statement-breakpoint
CREATE INDEX "sheets_scope_id_version_index" ON "sheets" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "sheets_enrollment_id_index" ON "sheets" USING btree ("enrollment_id");--> statement-breakpoint
CREATE INDEX "users_scope_id_version_index" ON "users" USING btree ("scope_id","version");