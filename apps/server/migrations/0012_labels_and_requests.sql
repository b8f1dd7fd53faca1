CREATE TABLE "rate_limit_hits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"limit_key" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"org_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"status_token_hash" text,
	"client_id" uuid,
	"language" text NOT NULL,
	CONSTRAINT "requests_org_id_work_order_id_pk" PRIMARY KEY("org_id","work_order_id"),
	CONSTRAINT "requests_status_token_hash_unique" UNIQUE("status_token_hash")
);
--> statement-breakpoint
ALTER TABLE "areas" ADD COLUMN "label_token" text DEFAULT translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_') NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "default_assignee_id" uuid;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "accepts_requests" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "rate_limit_hits_limit_key" ON "rate_limit_hits" USING btree ("limit_key","expires_at");--> statement-breakpoint
CREATE INDEX "requests_client" ON "requests" USING btree ("org_id","client_id");--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_label_token_unique" UNIQUE("label_token");