CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" bigint NOT NULL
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
ALTER TABLE "accounts" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
DELETE FROM "refresh_tokens";--> statement-breakpoint
ALTER TABLE "refresh_tokens" DROP CONSTRAINT "refresh_tokens_pkey";--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "email_verified_at" bigint;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "username" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "slip_school_id" uuid;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD COLUMN "sign_in_id" uuid PRIMARY KEY NOT NULL;--> statement-breakpoint
CREATE INDEX "codes_subject_id_index" ON "codes" USING btree ("subject_id");--> statement-breakpoint
CREATE UNIQUE INDEX "codes_kind_subject_id_index" ON "codes" USING btree ("kind","subject_id") WHERE "codes"."kind" <> 'invitation';--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_slip_school_id_schools_id_fk" FOREIGN KEY ("slip_school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_username_unique" UNIQUE("username");--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_hash_unique" UNIQUE("hash");--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_email_or_username" CHECK ("accounts"."email" IS NOT NULL OR "accounts"."username" IS NOT NULL);