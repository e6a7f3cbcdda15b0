CREATE TABLE "activity_images" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"built_in" text NOT NULL,
	"picture_id" uuid
);
--> statement-breakpoint
CREATE TABLE "note_shapes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"drawn_at" bigint NOT NULL,
	"shape" json
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" bigint NOT NULL,
	"deleted_at" bigint,
	"scope_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"writer_id" uuid,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"share_code" text,
	CONSTRAINT "notes_share_code_unique" UNIQUE("share_code")
);
--> statement-breakpoint
ALTER TABLE "note_shapes" ADD CONSTRAINT "note_shapes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_images_scope_id_version_index" ON "activity_images" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "note_shapes_scope_id_version_index" ON "note_shapes" USING btree ("scope_id","version");--> statement-breakpoint
CREATE INDEX "note_shapes_owner_id_note_id_id_index" ON "note_shapes" USING btree ("owner_id","note_id","id");--> statement-breakpoint
CREATE INDEX "note_shapes_picture_id_index" ON "note_shapes" USING btree ((shape ->> 'pictureId')) WHERE shape ->> 'pictureId' IS NOT NULL;--> statement-breakpoint
CREATE INDEX "notes_scope_id_version_index" ON "notes" USING btree ("scope_id","version");