CREATE TABLE "article_confirmations" (
	"article_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"confirmed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "article_confirmations_article_id_member_id_revision_pk" PRIMARY KEY("article_id","member_id","revision")
);--> statement-breakpoint
CREATE TABLE "article_revisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"article_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"editor_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"picture_ids" uuid[] NOT NULL,
	"audience" text[],
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "article_moved_readers" (
	"article_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"department_id" uuid NOT NULL,
	CONSTRAINT "article_moved_readers_article_id_member_id_department_id_pk" PRIMARY KEY("article_id","member_id","department_id")
);--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "holder_id" uuid;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "unpublished_by_id" uuid;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "published_to" text[];--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "asked_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "pictures" ADD COLUMN "unused_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "topic_readers" ADD COLUMN "followed_before" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "article_confirmations" ADD CONSTRAINT "article_confirmations_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "article_confirmations" ADD CONSTRAINT "article_confirmations_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "article_revisions" ADD CONSTRAINT "article_revisions_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "article_moved_readers" ADD CONSTRAINT "article_moved_readers_article_id_articles_id_fk" FOREIGN KEY ("article_id") REFERENCES "public"."articles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "article_moved_readers" ADD CONSTRAINT "article_moved_readers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "article_confirmations_member" ON "article_confirmations" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "article_revisions_in_order" ON "article_revisions" USING btree ("article_id","number");--> statement-breakpoint
CREATE INDEX "article_moved_readers_member" ON "article_moved_readers" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "articles_holder" ON "articles" USING btree ("holder_id") WHERE holder_id is not null;--> statement-breakpoint
INSERT INTO "article_confirmations" ("article_id", "member_id", "revision", "confirmed_at")
SELECT "article_id", "member_id", 1, "confirmed_at" FROM "article_reads" WHERE "confirmed_at" IS NOT NULL;--> statement-breakpoint
UPDATE "articles" SET "revision" = 1
WHERE "status" = 'published'
  OR EXISTS (SELECT FROM "article_comments" WHERE "subject_id" = "articles"."id")
  OR EXISTS (SELECT FROM "article_reads" WHERE "article_id" = "articles"."id" AND "member_id" <> "articles"."author_id");--> statement-breakpoint
INSERT INTO "article_revisions" ("article_id", "number", "editor_id", "title", "body", "picture_ids", "audience", "created_at")
SELECT "articles"."id", 1, "author_id", "title", "body",
  array(SELECT "id" FROM "pictures" WHERE "subject_id" = "articles"."id" AND strpos("body", "pictures"."id"::text) > 0),
  CASE "status" WHEN 'draft' THEN '{}'::text[] END,
  coalesce("updated_at", "published_at")
FROM "articles" JOIN "article_texts" ON "article_id" = "articles"."id" WHERE "revision" = 1;--> statement-breakpoint
ALTER TABLE "article_reads" DROP COLUMN "confirmed_at";--> statement-breakpoint
CREATE TABLE "topic_votes" (
	"topic_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"choices" integer[] NOT NULL,
	CONSTRAINT "topic_votes_topic_id_member_id_pk" PRIMARY KEY("topic_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "poll" jsonb;--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "outcome_id" uuid;--> statement-breakpoint
ALTER TABLE "topic_votes" ADD CONSTRAINT "topic_votes_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topic_votes" ADD CONSTRAINT "topic_votes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "topic_votes_member" ON "topic_votes" USING btree ("member_id");--> statement-breakpoint
CREATE TABLE "reactions" (
	"subject_kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"entry_number" integer NOT NULL,
	"reaction" text NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reactions_once_each" PRIMARY KEY("subject_id","entry_number","subject_kind","reaction","member_id")
);
--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reactions_member" ON "reactions" USING btree ("member_id");--> statement-breakpoint
CREATE TABLE "activity_comments" (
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
ALTER TABLE "activities" ADD COLUMN "questions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "signups" ADD COLUMN "answers" jsonb;--> statement-breakpoint
ALTER TABLE "signups" ADD COLUMN "checked_in_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "activity_comments" ADD CONSTRAINT "activity_comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_comments" ADD CONSTRAINT "activity_comments_subject" FOREIGN KEY ("subject_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "activity_comments_in_order" ON "activity_comments" USING btree ("subject_id","number");--> statement-breakpoint
CREATE INDEX "activity_comments_author" ON "activity_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "signups_checked_in" ON "signups" USING btree ("activity_id") WHERE checked_in_at is not null;--> statement-breakpoint
CREATE TABLE "pending_activity_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid NOT NULL,
	"owner_ids" uuid[] NOT NULL,
	"plan" jsonb NOT NULL
);
