CREATE TABLE "clips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"topic_id" text NOT NULL,
	"bank_id" text,
	CONSTRAINT "clips_target_unique" UNIQUE NULLS NOT DISTINCT("topic_id","bank_id")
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
CREATE INDEX "imported_chapters_board_key_index" ON "imported_chapters" USING btree ("board_key");--> statement-breakpoint
CREATE INDEX "imported_questions_topic_id_bank_id_index" ON "imported_questions" USING btree ("topic_id","bank_id");