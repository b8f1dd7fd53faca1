ALTER TABLE "inspections" ADD COLUMN "failed_critical_item_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "is_partial" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "failure_reasons" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "areas" ADD COLUMN "group_name" text;--> statement-breakpoint
ALTER TABLE "areas" ADD COLUMN "type_name" text;--> statement-breakpoint
ALTER TABLE "templates" ADD COLUMN "area_types" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "inspections" SET "is_partial" = true
FROM "template_versions" AS "versions"
WHERE ("versions"."org_id", "versions"."template_id", "versions"."version")
	= ("inspections"."org_id", "inspections"."template_id", "inspections"."template_version")
	AND "answered_count" < jsonb_array_length("versions"."items");
