CREATE TABLE "board_labels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"board_id" uuid NOT NULL,
	"name" text NOT NULL,
	"color" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "board_undos" (
	"board_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"cards" jsonb NOT NULL,
	CONSTRAINT "board_undos_board_id_member_id_pk" PRIMARY KEY("board_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "board_columns" ADD COLUMN "replacement_id" uuid;--> statement-breakpoint
ALTER TABLE "boards" ADD COLUMN "deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "description_format" text DEFAULT 'markdown' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "assigner_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "repeat" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "successor_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "label_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "watcher_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "muted_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "step_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "done_step_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "comment_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "former_done_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "board_labels" ADD CONSTRAINT "board_labels_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_undos" ADD CONSTRAINT "board_undos_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "board_labels_board" ON "board_labels" USING btree ("board_id");--> statement-breakpoint
CREATE INDEX "boards_deleted" ON "boards" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "tasks_assigner" ON "tasks" USING btree ("assigner_id") WHERE assigner_id is not null and archived_at is null;--> statement-breakpoint
UPDATE "tasks" SET
  "description_format" = CASE WHEN "description" IS NULL THEN 'markdown' ELSE 'plain' END,
  "step_count" = (SELECT count(*) FROM "task_steps" WHERE "task_id" = "tasks"."id"),
  "done_step_count" = (SELECT count(*) FROM "task_steps" WHERE "task_id" = "tasks"."id" AND "done"),
  "comment_count" = (SELECT count(*) FROM "task_comments" WHERE "subject_id" = "tasks"."id" AND NOT "deleted"),
  "watcher_ids" = array(SELECT DISTINCT "author_id" FROM "task_comments" WHERE "subject_id" = "tasks"."id"),
  "assigner_id" = CASE WHEN "assignee_id" IS NOT NULL THEN nullif(coalesce((SELECT "actor_id" FROM "task_events" WHERE "task_id" = "tasks"."id" AND "change" = 'assigneeId' ORDER BY "number" DESC LIMIT 1), "creator_id"), "assignee_id") END;
