CREATE TABLE "site_revocations" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"revoked_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "site_revocations_org_id_user_id_site_id_pk" PRIMARY KEY("org_id","user_id","site_id")
);
--> statement-breakpoint
DROP INDEX "inspections_submitted";--> statement-breakpoint
DROP INDEX "inspections_site";--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "username" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_all_sites" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "site_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "staff_role_ended_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "client_name" text;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "former_site_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "escalated_to_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "work_orders_site" ON "work_orders" USING btree ("org_id","site_id");--> statement-breakpoint
CREATE INDEX "work_orders_escalated_to" ON "work_orders" USING gin ("escalated_to_ids");--> statement-breakpoint
CREATE INDEX "inspections_submitted" ON "inspections" USING btree ("org_id","submitted_at","id","site_id","area_id","template_id","score_tenths","passed","is_score_withheld");--> statement-breakpoint
CREATE INDEX "inspections_site" ON "inspections" USING btree ("org_id","site_id","submitted_at","id","area_id","template_id","score_tenths","passed","is_score_withheld");--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_username_unique" UNIQUE("username");--> statement-breakpoint
UPDATE "users" SET "has_all_sites" = true WHERE "role" <> 'assignee';--> statement-breakpoint
-- Assignees had every site, and their phones may hold work for any of them.
INSERT INTO "site_revocations" ("org_id", "user_id", "site_id", "revoked_at")
SELECT "org_id", "users"."id", "sites"."id", now()
FROM "users" JOIN "sites" USING ("org_id")
WHERE "role" = 'assignee';--> statement-breakpoint
UPDATE "work_orders" SET "escalated_to_ids" = "user_ids"
FROM (
	SELECT "org_id", "work_order_id", array_agg(DISTINCT "user_id") AS "user_ids"
	FROM "email_deliveries"
	WHERE "kind" = 'escalation' AND "escalation" ->> 'reason' = 'level'
	GROUP BY 1, 2
) AS "escalated"
WHERE ("work_orders"."org_id", "work_orders"."id") = ("escalated"."org_id", "work_order_id");
