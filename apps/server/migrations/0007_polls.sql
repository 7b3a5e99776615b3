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
CREATE INDEX "reactions_member" ON "reactions" USING btree ("member_id");
