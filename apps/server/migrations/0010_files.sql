CREATE TABLE "blob_pieces" (
	"blob_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "blob_pieces_in_order" PRIMARY KEY("blob_id","number")
);
--> statement-breakpoint
CREATE TABLE "blobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"size" bigint DEFAULT 0 NOT NULL,
	"discard_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "file_links" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"subject_kind" text,
	"subject_id" uuid,
	"entry_number" integer DEFAULT 0 NOT NULL,
	"uploader_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"size" bigint NOT NULL,
	"media_type" text NOT NULL,
	"blob_id" uuid NOT NULL,
	"thumbnail_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "storage_totals" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"size" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "file_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "pictures" ADD COLUMN "blob_id" uuid NOT NULL DEFAULT gen_random_uuid();--> statement-breakpoint
ALTER TABLE "pictures" ALTER COLUMN "blob_id" DROP DEFAULT;--> statement-breakpoint
INSERT INTO "blobs" ("id", "org_id", "size") SELECT "blob_id", "org_id", length("content") FROM "pictures";--> statement-breakpoint
INSERT INTO "blob_pieces" ("blob_id", "number", "content")
SELECT "blob_id", "number", substr("content", "number" * 262144 + 1, 262144)
FROM "pictures", generate_series(0, (length("content") - 1) / 262144) AS "number";--> statement-breakpoint
INSERT INTO "storage_totals" ("org_id", "size") SELECT "org_id", sum("size") FROM "blobs" GROUP BY "org_id";--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_members_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_totals" ADD CONSTRAINT "storage_totals_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blobs_organization" ON "blobs" USING btree ("org_id","discard_at");--> statement-breakpoint
CREATE INDEX "blobs_to_discard" ON "blobs" USING btree ("discard_at") WHERE "blobs"."discard_at" is not null;--> statement-breakpoint
CREATE INDEX "files_subject" ON "files" USING btree ("subject_id","entry_number","subject_kind");--> statement-breakpoint
CREATE INDEX "files_organization" ON "files" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "files_uploader" ON "files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "files_keys" ON "files" USING gin (search_keys("search_text", 1)) WITH (gin_pending_list_limit=1024);--> statement-breakpoint
ALTER TABLE "pictures" DROP COLUMN "content";--> statement-breakpoint
-- Or ANALYZE would work out the keys of thousands of rows again, and hold up the embedded database.
ALTER INDEX "files_keys" ALTER COLUMN 1 SET STATISTICS 0;
