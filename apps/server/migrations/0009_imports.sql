CREATE TABLE "board_imports" (
	"board_id" uuid PRIMARY KEY NOT NULL,
	"source_id" text,
	"card_keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"event_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "import_key" text;--> statement-breakpoint
ALTER TABLE "board_imports" ADD CONSTRAINT "board_imports_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_imports" ADD CONSTRAINT "schedule_imports_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "schedule_imports_owner" ON "schedule_imports" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "schedule_imports_deleted" ON "schedule_imports" USING btree ("deleted_at") WHERE deleted_at is not null;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_import_id_schedule_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."schedule_imports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "schedule_items_import" ON "schedule_items" USING btree ("import_id") WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX "schedule_items_import_key" ON "schedule_items" USING btree ("owner_id","import_key") WHERE import_key is not null;
