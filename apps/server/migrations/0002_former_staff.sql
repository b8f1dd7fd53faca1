ALTER TABLE "users" ADD COLUMN "is_password_from_link" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "inspector_role_ended_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "work_order_ids" uuid[];--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "is_score_withheld" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "users" SET "is_password_from_link" = true
WHERE "password_hash" IS NOT NULL AND ("org_id", "id") IN (
	SELECT "org_id", "user_id" FROM "email_deliveries"
	WHERE "kind" IN ('invitation', 'password_reset') AND "status" = 'sent'
);--> statement-breakpoint
UPDATE "users" SET "inspector_role_ended_at" = now()
WHERE "role" = 'assignee' AND ("org_id", "id") IN (SELECT "org_id", "inspector_id" FROM "inspections");
