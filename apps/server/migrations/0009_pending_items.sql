CREATE TABLE "pending_activity_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid NOT NULL,
	"owner_ids" uuid[] NOT NULL,
	"plan" jsonb NOT NULL
);
