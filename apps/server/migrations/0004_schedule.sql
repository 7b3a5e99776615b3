CREATE TABLE "room_bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"subject_kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"ends_by" timestamp (3) with time zone NOT NULL,
	"series" jsonb
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_name" text COLLATE "C" NOT NULL,
	"seats" integer,
	"note" text,
	"retired" boolean DEFAULT false NOT NULL,
	"creator_id" uuid,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"mention_ids" uuid[] DEFAULT '{}' NOT NULL,
	"search_text" text NOT NULL,
	"quoted_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"department_id" uuid,
	"start_at" timestamp (3) with time zone NOT NULL,
	"ends_by" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "room_id" uuid;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "first_date" date;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "last_date" date;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "room_id" uuid;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "stand_in_id" uuid;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "repeat_every" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "repeat_weekdays" integer[];--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "repeat_week" integer;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "repeat_count" integer;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "own_fields" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD COLUMN "next_series_id" uuid;--> statement-breakpoint
ALTER TABLE "schedule_participants" ADD COLUMN "named" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "schedule_participants" ADD COLUMN "own_answer" text;--> statement-breakpoint
ALTER TABLE "schedule_participants" ADD COLUMN "former_answer" jsonb;--> statement-breakpoint
ALTER TABLE "schedule_participants" ADD COLUMN "last_title" text;--> statement-breakpoint
ALTER TABLE "room_bookings" ADD CONSTRAINT "room_bookings_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_comments" ADD CONSTRAINT "schedule_comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_comments" ADD CONSTRAINT "schedule_comments_subject" FOREIGN KEY ("subject_id") REFERENCES "public"."schedule_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_invitations" ADD CONSTRAINT "schedule_invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_invitations" ADD CONSTRAINT "schedule_invitations_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_invitations" ADD CONSTRAINT "schedule_invitations_item" FOREIGN KEY ("item_id","start_at","ends_by") REFERENCES "public"."schedule_items"("id","start_at","ends_by") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE UNIQUE INDEX "room_bookings_subject" ON "room_bookings" USING btree ("subject_id","subject_kind");--> statement-breakpoint
CREATE INDEX "room_bookings_range" ON "room_bookings" USING btree ("room_id","ends_by","start_at");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_by_name" ON "rooms" USING btree ("org_id","sort_name");--> statement-breakpoint
CREATE UNIQUE INDEX "schedule_comments_in_order" ON "schedule_comments" USING btree ("subject_id","number");--> statement-breakpoint
CREATE INDEX "schedule_comments_author" ON "schedule_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "schedule_invitations_of_item" ON "schedule_invitations" USING btree ("item_id","department_id");--> statement-breakpoint
CREATE INDEX "schedule_invitations_department" ON "schedule_invitations" USING btree ("department_id","ends_by","start_at");--> statement-breakpoint
CREATE INDEX "schedule_invitations_everyone" ON "schedule_invitations" USING btree ("org_id","ends_by","start_at") WHERE department_id is null;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_next_series_id_schedule_items_id_fk" FOREIGN KEY ("next_series_id") REFERENCES "public"."schedule_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_room" ON "activities" USING btree ("room_id") WHERE room_id is not null;--> statement-breakpoint
CREATE INDEX "schedule_items_next_series" ON "schedule_items" USING btree ("next_series_id") WHERE next_series_id is not null;--> statement-breakpoint
CREATE INDEX "schedule_items_room" ON "schedule_items" USING btree ("room_id") WHERE room_id is not null;--> statement-breakpoint
CREATE INDEX "schedule_items_away" ON "schedule_items" USING btree ("ends_by","start_at") WHERE away;--> statement-breakpoint
UPDATE "schedule_participants" SET "own_answer" = "answer"
WHERE "item_id" IN (SELECT "id" FROM "schedule_items" WHERE "series_id" IS NOT NULL);
