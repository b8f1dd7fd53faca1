CREATE TABLE "schedules" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"template_id" uuid NOT NULL,
	"site_ids" uuid[] NOT NULL,
	"area_ids" uuid[] NOT NULL,
	"period_unit" text NOT NULL,
	"period_length" smallint NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"inspections_per_area" smallint NOT NULL,
	"sample_size" integer,
	"inspector_id" uuid,
	"pauses" jsonb NOT NULL,
	"archived" boolean NOT NULL,
	"created_on" date NOT NULL,
	"past_terms" jsonb NOT NULL,
	"memberships" jsonb NOT NULL,
	"excusals" jsonb NOT NULL,
	"reported_site_ids" uuid[] NOT NULL,
	"feed_site_ids" uuid[] NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "schedules_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "receives_morning_email" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "email_deliveries" ADD COLUMN "morning_range" jsonb;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;