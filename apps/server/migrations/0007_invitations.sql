CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"display_name" text NOT NULL,
	"second_name" text NOT NULL,
	"title" text NOT NULL,
	"office" text NOT NULL,
	"work_phone" text,
	"department_id" uuid,
	"role_id" uuid,
	"search_text" text NOT NULL,
	"sender_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"awaits_mail" boolean NOT NULL,
	"mail_id" uuid
);
--> statement-breakpoint
ALTER TABLE "departments" ADD COLUMN "head_id" uuid;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "second_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "office" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "has_left" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "organizations" ADD COLUMN "shows_first_steps" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_role_id_roles_id_fk" FOREIGN KEY ("role_id") REFERENCES "public"."roles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_by_address" ON "invitations" USING btree ("org_id","email");--> statement-breakpoint
CREATE INDEX "invitations_address" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invitations_department" ON "invitations" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "invitations_role" ON "invitations" USING btree ("role_id");--> statement-breakpoint
CREATE INDEX "invitations_to_mail" ON "invitations" USING btree ("sent_at") WHERE awaits_mail;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_head_id_members_id_fk" FOREIGN KEY ("head_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "departments_head" ON "departments" USING btree ("head_id");
