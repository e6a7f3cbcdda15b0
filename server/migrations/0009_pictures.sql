CREATE TABLE "pictures" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"uploaded_at" bigint NOT NULL,
	"kept_until" bigint NOT NULL,
	CONSTRAINT "pictures_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pictures_owner_id_index" ON "pictures" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "pictures_kept_until_index" ON "pictures" USING btree ("kept_until");--> statement-breakpoint
CREATE INDEX "questions_picture_id_index" ON "questions" USING btree ("picture_id");--> statement-breakpoint
CREATE INDEX "sessions_picture_ids_index" ON "sessions" USING gin (jsonb_path_query_array("questions", '$[*].pictureId ? (@ != null)'));