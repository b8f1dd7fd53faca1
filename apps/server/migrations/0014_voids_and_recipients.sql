CREATE TABLE "recipient_choices" (
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"delivery_mode" text,
	"declines_monthly_report" boolean DEFAULT false NOT NULL,
	"locale" text,
	CONSTRAINT "recipient_choices_org_id_email_pk" PRIMARY KEY("org_id","email")
);
--> statement-breakpoint
CREATE TABLE "recipient_email_runs" (
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "recipient_email_runs_org_id_kind_pk" PRIMARY KEY("org_id","kind")
);
--> statement-breakpoint
CREATE TABLE "summary_entries" (
	"org_id" uuid NOT NULL,
	"inspection_id" uuid NOT NULL,
	"recipient_email" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"delivery_id" uuid,
	CONSTRAINT "summary_entries_pk" PRIMARY KEY("org_id","inspection_id","recipient_email")
);
--> statement-breakpoint
DROP INDEX "inspections_submitted";--> statement-breakpoint
DROP INDEX "inspections_site";--> statement-breakpoint
ALTER TABLE "email_deliveries" drop column "queue_rank";--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "queue_rank" smallint GENERATED ALWAYS AS (case kind when 'monthly_review' then 5 when 'daily_summary' then 4 when 'void_notice' then 3 when 'score' then 3 when 'work_order' then 2 when 'escalation' then 1 else 0 end) STORED;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "summary" jsonb;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "review_range" jsonb;--> statement-breakpoint
ALTER TABLE "email_link_tokens" ADD COLUMN "purpose" text DEFAULT 'report' NOT NULL;--> statement-breakpoint
ALTER TABLE "email_link_tokens" ADD COLUMN "inspection_id" uuid;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "is_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "voided_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "voided_by_id" uuid;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "void_reason" text;--> statement-breakpoint
ALTER TABLE "schedules" ADD COLUMN "is_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sites" ADD COLUMN "recipient_settings" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "template_versions" ADD COLUMN "is_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "is_inspection_internal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "summary_entries_unqueued" ON "summary_entries" USING btree ("org_id","recipient_email") WHERE delivery_id is null;--> statement-breakpoint
CREATE INDEX "summary_entries_delivery" ON "summary_entries" USING btree ("delivery_id") WHERE delivery_id is not null;--> statement-breakpoint
CREATE INDEX "inspections_submitted" ON "inspections" USING btree ("org_id","submitted_at","id","site_id","area_id","template_id","score_tenths","passed","is_score_withheld","is_internal","voided_at");--> statement-breakpoint
CREATE INDEX "inspections_site" ON "inspections" USING btree ("org_id","site_id","submitted_at","id","area_id","template_id","score_tenths","passed","is_score_withheld","is_internal","voided_at");--> statement-breakpoint
-- Dropping "queue_rank" dropped its index.
CREATE INDEX "email_deliveries_queue" ON "email_deliveries" USING btree ("queue_rank","next_attempt_at") WHERE status = 'pending';
