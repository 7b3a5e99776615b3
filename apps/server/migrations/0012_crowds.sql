CREATE TABLE "pending_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_ids" uuid[] NOT NULL,
	"subject_ids" uuid[] NOT NULL,
	"draft" jsonb NOT NULL
);
--> statement-breakpoint
DROP INDEX "schedule_items_series";--> statement-breakpoint
ALTER TABLE "schedule_participants" ADD COLUMN "has_singles" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "schedule_participants_with_singles" ON "schedule_participants" USING btree ("member_id") WHERE has_singles;--> statement-breakpoint
CREATE INDEX "schedule_items_series" ON "schedule_items" USING btree ("series_id","ends_by","start_at") WHERE series_id is not null;--> statement-breakpoint
UPDATE "schedule_participants" SET "has_singles" = true
WHERE "item_id" IN (SELECT "series_id" FROM "schedule_items");--> statement-breakpoint
-- A date edited alone inherits its series' people, so whoever was left out of it needs a row that says so.
INSERT INTO "schedule_participants" ("item_id", "member_id", "start_at", "ends_by", "named")
SELECT "single"."id", "share"."member_id", "single"."start_at", "single"."ends_by", false
FROM "schedule_items" AS "single"
JOIN "schedule_participants" AS "share" ON "share"."item_id" = "single"."series_id"
ON CONFLICT DO NOTHING;
