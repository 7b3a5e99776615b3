ALTER TABLE "activities" ADD COLUMN "audience" text[];--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "audience" text[];--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "announced_to" text[];--> statement-breakpoint
ALTER TABLE "boards" ADD COLUMN "audience" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "boards" ADD COLUMN "viewers" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "audience" text[];--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "conversation" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "boards_audience" ON "boards" USING gin ("audience","viewers") WITH (fastupdate=false);--> statement-breakpoint
CREATE UNIQUE INDEX "topics_one_conversation" ON "topics" USING btree ("audience") WHERE conversation;--> statement-breakpoint
UPDATE "boards" SET "audience" =
  array(SELECT 'd:' || "department_id" FROM "board_shares" WHERE "board_id" = "boards"."id" ORDER BY "department_id") ||
  array(SELECT 'm:' || "member_id" FROM "board_members" WHERE "board_id" = "boards"."id" ORDER BY "member_id");--> statement-breakpoint
UPDATE "articles" SET "announced_to" = array(SELECT 'd:' || "told" FROM unnest("department_ids") AS "told" ORDER BY "told")
WHERE cardinality("department_ids") > 0;--> statement-breakpoint
DELETE FROM "notices" WHERE NOT EXISTS (
  SELECT FROM (
    SELECT 'scheduleItem' AS "kind", "id" FROM "schedule_items"
    UNION ALL SELECT 'board', "id" FROM "boards"
    UNION ALL SELECT 'task', "id" FROM "tasks"
    UNION ALL SELECT 'activity', "id" FROM "activities"
    UNION ALL SELECT 'article', "id" FROM "articles"
    UNION ALL SELECT 'topic', "id" FROM "topics"
    UNION ALL SELECT 'member', "id" FROM "members"
  ) AS "subject"
  WHERE "subject"."kind" = "notices"."subject_kind" AND "subject"."id" = "notices"."subject_id"
);--> statement-breakpoint
DROP TABLE "board_members" CASCADE;--> statement-breakpoint
DROP TABLE "board_shares" CASCADE;--> statement-breakpoint
ALTER TABLE "articles" DROP COLUMN "department_ids";
