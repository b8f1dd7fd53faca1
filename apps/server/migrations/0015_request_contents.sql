ALTER TABLE "requests" ALTER COLUMN "status_token_hash" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "site_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "area_id" uuid;--> statement-breakpoint
ALTER TABLE "requests" ADD COLUMN "description" text NOT NULL;--> statement-breakpoint
CREATE INDEX "email_deliveries_requester" ON "email_deliveries" USING btree ("org_id","work_order_id") WHERE kind = 'request_fixed';