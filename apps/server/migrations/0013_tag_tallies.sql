CREATE TABLE "tag_tallies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"tag_id" uuid NOT NULL,
	"audience" text[],
	"article_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tag_tallies" ADD CONSTRAINT "tag_tallies_tag_id_tags_id_fk" FOREIGN KEY ("tag_id") REFERENCES "public"."tags"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tag_tallies_tag" ON "tag_tallies" USING btree ("tag_id");