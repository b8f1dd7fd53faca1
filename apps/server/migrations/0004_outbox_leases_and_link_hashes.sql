CREATE TABLE "email_link_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"delivery_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "email_deliveries_link_token";--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "skip_reason" text;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "throttle_count" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "lease_id" uuid;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "lease_expires_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "error_code" text;--> statement-breakpoint
CREATE INDEX "email_deliveries_assignment" ON "email_deliveries" USING btree ("org_id","work_order_id") WHERE notification -> 'reasons' @> '["assigned"]';--> statement-breakpoint
CREATE INDEX "email_deliveries_sent" ON "email_deliveries" USING btree ("sent_at") WHERE sent_at is not null;--> statement-breakpoint
-- The hash equals that of `hashToken`, so the links that were already sent keep working.
INSERT INTO "email_link_tokens" ("token_hash", "org_id", "delivery_id", "created_at")
SELECT translate(encode(sha256(convert_to("link_token", 'UTF8')), 'base64'), '+/=', '-_'), "org_id", "id", "created_at"
FROM "email_deliveries" WHERE "link_token" IS NOT NULL;--> statement-breakpoint
UPDATE "email_deliveries" SET "error_code" = 'send_failed' WHERE "last_error" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "email_deliveries" DROP COLUMN "link_token";
